import { z } from 'zod';
import { withFallback } from '../../db/fallback.js';
import { pageOf } from '../../http/paging.js';
import { withId } from '../../http/schemas.js';
import { placeCardSchema } from '../places/schemas.js';
import { loadViewer } from '../places/viewer.js';
import { explainMatch } from './explain.js';
import { rankForYou } from './forYou.js';
import { rankLikeYou } from './likeYou.js';
import { rankWithoutIndex } from './matchQueries.js';
import { loadRankedPage } from './paging.js';
import { findWellKnown } from './queries.js';
import { explanationSchema, forYouQuerySchema, listQuerySchema, nearbyQuerySchema } from './schemas.js';

const config = { access: 'onboarded' };
const cardsSchema = pageOf(placeCardSchema);
const matchesSchema = cardsSchema.extend({ fallback: z.boolean() });

const listMatches = (request) =>
  withFallback(
    request.log,
    () => loadRankedPage(request, rankForYou),
    () => loadRankedPage(request, rankWithoutIndex),
  );

export default async function rankingRoutes(app) {
  app.get('/recommendations', {
    config,
    schema: { summary: 'For you: places by match %', querystring: forYouQuerySchema, response: { 200: matchesSchema } },
    handler: listMatches,
  });

  app.get('/restaurants/nearby', {
    config,
    schema: {
      summary: 'Places within a circle, by match %',
      querystring: nearbyQuerySchema,
      response: { 200: matchesSchema },
    },
    handler: listMatches,
  });

  app.get('/recommendations/like-you', {
    config,
    schema: { summary: 'Diners like you loved', querystring: listQuerySchema, response: { 200: cardsSchema } },
    handler: (request) => loadRankedPage(request, rankLikeYou),
  });

  app.get('/recommendations/to-rate', {
    config,
    schema: {
      summary: 'Well-known places that the diner has not reviewed',
      querystring: listQuerySchema,
      response: { 200: cardsSchema },
    },
    handler: (request) => loadRankedPage(request, findWellKnown),
  });

  app.get('/restaurants/:id/match', {
    config,
    schema: { summary: 'Why this match', params: withId, response: { 200: explanationSchema } },
    handler: async (request) => explainMatch(app.db, await loadViewer(app.db, request), request.params.id),
  });
}
