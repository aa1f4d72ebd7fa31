import { querySchema } from '@kinbite/rules/search';
import { z } from 'zod';
import { pageOf } from '../../http/paging.js';
import { idSchema, withId } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { createHitCountCache } from '../search/classify.js';
import { areaSchema } from '../search/schemas.js';
import { classifyActivity, clearRecentSearches, logActivity, removeRecentSearch } from './log.js';
import { findEvent, findLastSearchedArea, findRecentSearches } from './queries.js';

const RECENT_SEARCHES = 10;

const newEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('view'), restaurantId: idSchema }),
  z.object({ type: z.literal('search'), query: querySchema }),
]);

const eventSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(['search', 'view']),
  query: z.string().nullable(),
  restaurantId: z.string().nullable(),
  at: z.date(),
});

const searchesSchema = pageOf(eventSchema.pick({ id: true, query: true, at: true })).extend({
  lastArea: areaSchema.nullable(),
});

export default async function activityRoutes(app) {
  app.decorate('hitCountCache', createHitCountCache());

  app.post('/activity', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'Log a view or a search, which boosts its category for 14 days',
      body: newEventSchema,
      response: { 201: eventSchema },
    },
    handler: write({ status: 201, prepare: classifyActivity, change: logActivity, answer: findEvent }),
  });

  app.get('/me/searches', {
    config: { access: 'signedIn' },
    schema: {
      summary: `The diner’s last ${RECENT_SEARCHES} different searches, and the last area searched for`,
      response: { 200: searchesSchema },
    },
    handler: async ({ diner }) => ({
      items: await findRecentSearches(app.db, diner.id, RECENT_SEARCHES),
      nextCursor: null,
      lastArea: (await findLastSearchedArea(app.db, diner.id)) ?? null,
    }),
  });

  app.delete('/me/searches/:id', {
    config: { access: 'signedIn' },
    schema: { summary: 'Delete a recent search, and its boost', params: withId, response: { 200: withId } },
    handler: write({ change: removeRecentSearch }),
  });

  app.delete('/me/searches', {
    config: { access: 'signedIn' },
    schema: { summary: 'Delete all searches, and their boosts', response: { 200: z.object({}) } },
    handler: write({ change: clearRecentSearches }),
  });
}
