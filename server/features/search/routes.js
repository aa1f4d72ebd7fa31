import { fold } from '@kinbite/rules/fold';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { pageOf } from '../../http/paging.js';

export default async function searchRoutes(app) {
  app.get('/areas', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'The city’s areas, each with its centre',
      querystring: z.object({ q: z.string().max(100).default('') }),
      response: { 200: pageOf(z.object({ name: z.string(), lat: z.number(), lng: z.number() })) },
    },
    async handler({ query }) {
      const areas = await app.db.rows(sql`
        SELECT area AS name, avg(lat) AS lat, avg(lng) AS lng FROM restaurants
        WHERE listed AND area IS NOT NULL GROUP BY area ORDER BY area`);
      return { items: areas.filter(({ name }) => fold(name).includes(fold(query.q))), nextCursor: null };
    },
  });
}
