import { pageOf } from '../../http/paging.js';
import { listAreas } from './areas.js';
import { areaSchema, areasQuery, resultsSchema, searchQuery } from './schemas.js';
import { searchPlaces } from './search.js';

export default async function searchRoutes(app) {
  app.get('/search', {
    config: { access: 'onboarded' },
    schema: {
      summary: 'Places by name, dish or area: closer text first, then match %',
      querystring: searchQuery,
      response: { 200: resultsSchema },
    },
    handler: (request) => searchPlaces(app.db, request),
  });

  app.get('/areas', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'The city’s areas with their centres: by name, or the closest to a query first',
      querystring: areasQuery,
      response: { 200: pageOf(areaSchema) },
    },
    handler: ({ query }) => listAreas(app.db, query),
  });
}
