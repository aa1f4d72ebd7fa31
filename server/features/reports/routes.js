import { reasonSchema } from '@kinbite/rules/reports';
import { z } from 'zod';
import { write } from '../../http/write.js';
import { fileReport } from './file.js';
import { findReport } from './queries.js';
import { targetSchema } from './schemas.js';

const REPORTS = { name: 'reports', times: 60, minutes: 60 };

const reportSchema = targetSchema.extend({
  id: z.string(),
  reporterId: z.string(),
  reason: z.string(),
  status: z.enum(['open', 'resolved']),
});

export default async function reportRoutes(app) {
  app.post('/reports', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Report a review, mate request, message or diner to the moderators',
      body: targetSchema.extend({ reason: reasonSchema }),
      response: { 201: reportSchema },
    },
    handler: write({ status: 201, limit: REPORTS, change: fileReport, answer: findReport }),
  });
}
