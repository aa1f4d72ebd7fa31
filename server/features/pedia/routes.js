import { z } from 'zod';
import { pageOf, pageQuery, toPage } from '../../http/paging.js';
import { instantSchema, withId } from '../../http/schemas.js';
import { placeCardSchema } from '../places/schemas.js';
import { findReviewsOfVisits } from '../reviews/queries.js';
import { ownReviewSchema } from '../reviews/schemas.js';
import { findVisits } from './queries.js';

const visitSchema = z.object({
  id: z.string(),
  visitedAt: z.date(),
  restaurant: placeCardSchema.pick({ id: true, name: true, category: true, area: true }),
  review: ownReviewSchema.nullable(),
});

export default async function pediaRoutes(app) {
  app.get('/me/visits', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'The Pedia: the diner’s visits with their reviews, newest first',
      querystring: pageQuery(withId.extend({ visitedAt: instantSchema })),
      response: { 200: pageOf(visitSchema) },
    },
    async handler({ diner, query }) {
      const visits = await findVisits(app.db, diner.id, query);
      const reviews = await findReviewsOfVisits(
        app.db,
        visits.map((visit) => visit.id),
      );
      const entries = visits.map((visit) => ({
        ...visit,
        review: reviews.find(({ visitId }) => visitId === visit.id) ?? null,
      }));
      return toPage(entries, query.limit, ({ visitedAt, id }) => ({ visitedAt, id }));
    },
  });
}
