import { categorySchema } from '@kinbite/rules/profile';
import { z } from 'zod';
import { pageOf, pageQuery, toPage } from '../../http/paging.js';
import { withId } from '../../http/schemas.js';
import { toPlaceCard } from '../places/cards.js';
import { placeCardSchema } from '../places/schemas.js';
import { loadViewer } from '../places/viewer.js';
import { findBestMatches } from './queries.js';

export default async function rankingRoutes(app) {
  app.get('/recommendations', {
    config: { access: 'onboarded' },
    schema: {
      summary: 'For you: places by match %',
      querystring: pageQuery(withId.extend({ match: z.int32() })).extend({ category: categorySchema.optional() }),
      response: { 200: pageOf(placeCardSchema) },
    },
    async handler(request) {
      const viewer = await loadViewer(app.db, request);
      const rows = await findBestMatches(app.db, viewer, request.query);
      const cards = rows.map((row) => toPlaceCard(row, viewer));
      return toPage(cards, request.query.limit, ({ match, id }) => ({ match, id }));
    },
  });
}
