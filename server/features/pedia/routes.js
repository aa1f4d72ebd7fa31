import { PEDIA_PAGE_SIZE } from '@kinbite/rules/pedia';
import { z } from 'zod';
import { pageOf, pageQuery } from '../../http/paging.js';
import { idSchema, instantSchema, withId } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { placeCardSchema } from '../places/schemas.js';
import { editVisitReview } from '../reviews/edit.js';
import { findReview } from '../reviews/queries.js';
import { ownReviewSchema, reviewChangesSchema } from '../reviews/schemas.js';
import { exportPediaCsv } from './csv.js';
import { createVisit, deleteVisit, getPediaChecksum, listVisits, readVisit, updateVisit } from './visits.js';

const EXPORT_LIMIT = { name: 'pedia-exports', times: 20, minutes: 60 };

const visitSchema = z.object({
  id: z.string(),
  visitedAt: z.date(),
  visitedOn: z.string(),
  restaurant: placeCardSchema.pick({ id: true, name: true, category: true, area: true }),
  review: ownReviewSchema.nullable(),
});

export default async function pediaRoutes(app) {
  app.get('/me/visits', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'The Pedia: the diner’s visits with their reviews, newest first',
      querystring: pageQuery(withId.extend({ visitedAt: instantSchema }), { maxLimit: PEDIA_PAGE_SIZE }),
      response: { 200: pageOf(visitSchema) },
    },
    handler: (request) => listVisits(app.db, request),
  });

  app.get('/me/visits/checksum', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'A checksum of the Pedia, which tells a client whether its copy is current',
      response: { 200: z.object({ checksum: z.string() }) },
    },
    handler: (request) => getPediaChecksum(app.db, request),
  });

  app.get('/me/visits/export', {
    config: { access: 'signedIn' },
    schema: { summary: 'The Pedia as a CSV file', produces: ['text/csv'], response: { 200: z.string() } },
    async handler(request, reply) {
      await app.spend(EXPORT_LIMIT, request.diner.id);
      const csv = await exportPediaCsv(app, request);
      return reply.type('text/csv; charset=utf-8').send(csv);
    },
  });

  app.post('/me/visits', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Log a visit without a review, optionally under a client-generated id',
      body: z.object({ id: idSchema.optional(), restaurantId: idSchema, visitedAt: instantSchema.optional() }),
      response: { 201: visitSchema },
    },
    handler: write({ status: 201, change: createVisit, answer: readVisit }),
  });

  app.patch('/me/visits/:id', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Change the date of one’s own visit',
      params: withId,
      body: z.object({ visitedAt: instantSchema }),
      response: { 200: visitSchema },
    },
    handler: write({ change: updateVisit, answer: readVisit }),
  });

  app.patch('/me/visits/:id/review', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Edit the review of one’s own visit, for a client that queued the review and lacks its id',
      params: withId,
      body: reviewChangesSchema,
      response: { 200: ownReviewSchema },
    },
    handler: write({ change: editVisitReview, answer: findReview }),
  });

  app.delete('/me/visits/:id', {
    config: { access: 'signedIn' },
    schema: { summary: 'Delete one’s own visit and its review', params: withId, response: { 200: withId } },
    handler: write({ change: deleteVisit }),
  });
}
