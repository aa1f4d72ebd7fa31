import { profileSchema } from '@kinbite/rules/profile';
import { write } from '../../http/write.js';
import { answerWithMe, meSchema, toMe } from './me.js';
import { saveProfile } from './profile.js';

export default async function tasteRoutes(app) {
  app.get('/me', {
    config: { access: 'signedIn' },
    schema: { summary: 'The diner’s account and taste profile', response: { 200: meSchema } },
    handler: async ({ diner }) => toMe(diner),
  });

  app.put('/me/profile', {
    config: { access: 'signedIn' },
    schema: { summary: 'State a nickname and taste', body: profileSchema, response: { 200: meSchema } },
    handler: write({ change: saveProfile, answer: answerWithMe }),
  });
}
