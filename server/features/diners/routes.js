import { z } from 'zod';
import { pageOf, pageQuery } from '../../http/paging.js';
import { orNotFound } from '../../http/refusal.js';
import { instantSchema, withId } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { block, listBlocked, unblock } from './blocks.js';
import { findDinerCard } from './queries.js';

const blockSchema = z.object({ id: z.string(), blocked: z.boolean() });

// Counts alone: where and when a diner eats is not for strangers.
const dinerCardSchema = blockSchema.extend({
  nickname: z.string(),
  memberSince: z.string().describe('YYYY-MM'),
  reviewCount: z.int(),
  sharedMealCount: z.int(),
});

export default async function dinerRoutes(app) {
  app.get('/diners/:id', {
    config: { access: 'signedIn' },
    schema: { summary: 'A diner’s card', params: withId, response: { 200: dinerCardSchema } },
    handler: async ({ diner, params, now }) =>
      orNotFound(await findDinerCard(app.db, { id: params.id, viewerId: diner.id, now, timeZone: app.city.timeZone })),
  });

  app.get('/me/blocks', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'The diners that this one has blocked, latest first',
      querystring: pageQuery(withId.extend({ blockedAt: instantSchema })),
      response: { 200: pageOf(z.object({ id: z.string(), nickname: z.string(), blockedAt: z.date() })) },
    },
    handler: (request) => listBlocked(app.db, request),
  });

  app.put('/me/blocks/:id', {
    config: { access: 'signedIn' },
    schema: { summary: 'Block a diner', params: withId, body: z.object({}).nullish(), response: { 200: blockSchema } },
    handler: write({ change: block, answer: (tx, id) => ({ id, blocked: true }) }),
  });

  app.delete('/me/blocks/:id', {
    config: { access: 'signedIn' },
    schema: { summary: 'Unblock a diner', params: withId, response: { 200: blockSchema } },
    handler: write({ change: unblock, answer: (tx, id) => ({ id, blocked: false }) }),
  });
}
