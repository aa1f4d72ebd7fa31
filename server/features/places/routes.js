import { orNotFound } from '../../http/refusal.js';
import { withId } from '../../http/schemas.js';
import { toPlaceCard } from './cards.js';
import { findDetailRow } from './queries.js';
import { placeDetailSchema } from './schemas.js';
import { loadViewer } from './viewer.js';

export default async function placeRoutes(app) {
  app.get('/restaurants/:id', {
    config: { access: 'onboarded' },
    schema: { summary: 'One place, with the diner’s match', params: withId, response: { 200: placeDetailSchema } },
    async handler(request) {
      const viewer = await loadViewer(app.db, request);
      const row = orNotFound(await findDetailRow(app.db, viewer, request.params.id));
      const reviewCounts = { quick: row.reviewCount - row.detailedCount, detailed: row.detailedCount };
      return { ...toPlaceCard(row, viewer), reviewCounts };
    },
  });
}
