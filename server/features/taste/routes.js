import { categorySchema, profileSchema } from '@kinbite/rules/profile';
import { z } from 'zod';
import { write } from '../../http/write.js';
import { answerWithMe, meSchema, toMe } from './me.js';
import { saveProfile } from './profile.js';
import { chooseWeights, resetLearning } from './weights.js';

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

  app.patch('/me/profile/weights', {
    config: { access: 'onboarded' },
    schema: {
      summary: 'Set the weights of some categories, as their new starting points',
      body: z.object({ categoryWeights: z.partialRecord(categorySchema, z.number().min(0).max(1)) }),
      response: { 200: meSchema },
    },
    handler: write({ change: chooseWeights, answer: answerWithMe }),
  });

  app.post('/me/profile/reset', {
    config: { access: 'onboarded' },
    schema: {
      summary: 'Reset learned weights and activity, and keep the Pedia',
      body: z.object({}).nullish(),
      response: { 200: meSchema },
    },
    handler: write({ change: resetLearning, answer: answerWithMe }),
  });
}
