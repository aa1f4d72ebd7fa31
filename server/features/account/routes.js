import { Readable } from 'node:stream';
import { DAYS_UNTIL_PURGE } from '@kinbite/rules/deletion';
import { z } from 'zod';
import { write } from '../../http/write.js';
import { answerWithMe, meSchema } from '../taste/me.js';
import { callDeletionOff, requestDeletion } from './deletion.js';
import { generateExport } from './export.js';

const EXPORTS = { name: 'account-exports', times: 20, minutes: 60 };

export default async function accountRoutes(app) {
  app.post('/me/deletion', {
    config: { access: 'signedIn' },
    schema: {
      summary: `Hide everything of the diner’s now, and purge it in ${DAYS_UNTIL_PURGE} days`,
      body: z.object({}).nullish(),
      response: { 200: meSchema },
    },
    handler: write({ change: requestDeletion, answer: answerWithMe }),
  });

  app.delete('/me/deletion', {
    config: { access: 'signedIn' },
    schema: { summary: 'Call a pending deletion off', response: { 200: meSchema } },
    handler: write({ change: callDeletionOff, answer: answerWithMe }),
  });

  app.get('/me/export', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'Everything that is stored of the diner',
      response: { 200: z.looseObject({ exportedAt: z.date() }) },
    },
    async handler({ diner, now }, reply) {
      await app.spend(EXPORTS, diner.id);
      const stream = Readable.from(generateExport(app.db, diner.id, now), { objectMode: false });
      return reply.type('application/json; charset=utf-8').send(stream);
    },
  });
}
