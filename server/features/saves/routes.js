import { z } from 'zod';
import { pageOf, pageQuery } from '../../http/paging.js';
import { instantSchema, withId } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { placeCardSchema } from '../places/schemas.js';
import { listSavedPlaces, savePlace, unsavePlace } from './saves.js';

const response = { 200: z.object({ id: z.string(), saved: z.boolean() }) };

export default async function saveRoutes(app) {
  app.get('/me/saved', {
    config: { access: 'onboarded' },
    schema: {
      summary: 'Want to go: the diner’s saved places, newest first',
      querystring: pageQuery(withId.extend({ savedAt: instantSchema })),
      response: { 200: pageOf(placeCardSchema) },
    },
    handler: (request) => listSavedPlaces(app.db, request),
  });

  app.put('/me/saved/:id', {
    config: { access: 'onboarded' },
    schema: { summary: 'Save a place', params: withId, body: z.object({}).nullish(), response },
    handler: write({ change: savePlace, answer: (tx, id) => ({ id, saved: true }) }),
  });

  app.delete('/me/saved/:id', {
    config: { access: 'onboarded' },
    schema: { summary: 'Take a place off the saved ones', params: withId, response },
    handler: write({ change: unsavePlace, answer: (tx, id) => ({ id, saved: false }) }),
  });
}
