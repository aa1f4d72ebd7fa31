import { NOTICE_TOGGLES } from '@kinbite/rules/notices';
import { z } from 'zod';
import { write } from '../../http/write.js';
import { findToggles, mergeToggles } from './queries.js';

const everyToggle = (value) => Object.fromEntries(NOTICE_TOGGLES.map((toggle) => [toggle, value]));
const togglesSchema = z.object(everyToggle(z.boolean()));

const readToggles = async (db, userId) => ({ ...everyToggle(true), ...(await findToggles(db, userId)) });

export default async function noticeRoutes(app) {
  // A Notifier adds whatever routes its half on the phone needs to reach it.
  await app.notifier.register?.(app);

  app.get('/me/notifications', {
    config: { access: 'signedIn' },
    schema: { summary: 'Which notices the diner gets', response: { 200: togglesSchema } },
    handler: ({ diner }) => readToggles(app.db, diner.id),
  });

  app.patch('/me/notifications', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'Turn kinds of notice on or off',
      body: togglesSchema.partial().strict(),
      response: { 200: togglesSchema },
    },
    handler: write({ change: (tx, { diner, body }) => mergeToggles(tx, diner.id, body), answer: readToggles }),
  });
}
