import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { write } from '../../http/write.js';
import { logActivity } from './log.js';
import { findEvent } from './queries.js';

const eventSchema = z.object({
  id: z.string(),
  type: z.enum(['search', 'view']),
  query: z.string().nullable(),
  restaurantId: z.string().nullable(),
  at: z.date(),
});

export default async function activityRoutes(app) {
  app.post('/activity', {
    config: { access: 'signedIn' },
    schema: {
      summary: 'Log a view, which boosts its category for 14 days',
      body: z.object({ type: z.literal('view'), restaurantId: idSchema }),
      response: { 201: eventSchema },
    },
    handler: write({ status: 201, change: logActivity, answer: findEvent }),
  });
}
