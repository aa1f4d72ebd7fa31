import { z } from 'zod';
import { pageOf } from '../../http/paging.js';
import { orNotFound } from '../../http/refusal.js';
import { withId } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { apply, changeApplication } from './applications.js';
import { calendarOf } from './calendar.js';
import { changeTable, postTable } from './hosting.js';
import { countNews } from './listQueries.js';
import { listBoard, listOwnTables, readTable } from './lists.js';
import { findApplication } from './queries.js';
import * as schemas from './schemas.js';

// Each application raises a notice on someone's phone.
const APPLICATIONS = { name: 'applications', times: 60, minutes: 60 };

export default async function mateRoutes(app) {
  app.get('/mate-requests', {
    config: { access: 'onboarded' },
    schema: {
      summary: 'The board: open tables, soonest first',
      querystring: schemas.boardQuerySchema,
      response: { 200: pageOf(schemas.tableCardSchema) },
    },
    handler: (request) => listBoard(app.db, request),
  });

  app.get('/me/mate-requests', {
    config: { access: 'onboarded' },
    schema: {
      summary: 'The tables that the diner hosts or applied to',
      querystring: schemas.ownTablesQuerySchema,
      response: { 200: pageOf(schemas.tableCardSchema) },
    },
    handler: (request) => listOwnTables(app.db, request),
  });

  app.get('/me/mate-news', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'How many unread messages and waiting applicants the diner has',
      response: { 200: z.object({ unread: z.int(), waiting: z.int() }) },
    },
    handler: ({ diner, now }) => countNews(app.db, diner.id, now),
  });

  app.get('/mate-requests/:id', {
    config: { access: 'onboarded' },
    schema: { summary: 'One table', params: withId, response: { 200: schemas.tableDetailSchema } },
    handler: async (request) => orNotFound(await readTable(app.db, request.params.id, request)),
  });

  app.get('/mate-requests/:id/calendar', {
    config: { access: 'onboarded' },
    schema: { summary: 'A table as an iCalendar file', params: withId, response: { 200: z.string() } },
    async handler(request, reply) {
      const table = orNotFound(await readTable(app.db, request.params.id, request));
      return reply.type('text/calendar; charset=utf-8').send(calendarOf(table, request));
    },
  });

  app.post('/mate-requests', {
    config: { access: 'contributor' },
    schema: { summary: 'Open a table', body: schemas.newTableSchema, response: { 201: schemas.tableDetailSchema } },
    handler: write({ status: 201, change: postTable, answer: readTable }),
  });

  app.patch('/mate-requests/:id', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Close, reopen or cancel a table',
      params: withId,
      body: z.object({ status: z.enum(['open', 'closed', 'cancelled']) }),
      response: { 200: schemas.tableDetailSchema },
    },
    handler: write({ change: changeTable, answer: readTable }),
  });

  app.post('/mate-requests/:id/applications', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Apply for a seat',
      params: withId,
      body: z.object({}).nullish(),
      response: { 201: schemas.applicationSchema },
    },
    handler: write({ status: 201, change: apply, answer: findApplication, limit: APPLICATIONS }),
  });

  app.patch('/mate-applications/:id', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Accept, decline or remove an applicant as the host; withdraw or leave as the applicant',
      params: withId,
      body: z.object({ status: z.enum(['accepted', 'declined', 'withdrawn']) }),
      response: { 200: schemas.applicationSchema },
    },
    handler: write({ change: changeApplication, answer: findApplication }),
  });
}
