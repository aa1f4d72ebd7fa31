import sql from 'sql-template-tag';
import { z } from 'zod';

export default async function healthRoutes(app) {
  app.get('/health', {
    config: { access: 'public' },
    logLevel: 'warn',
    schema: {
      summary: '200 when the server and its database are ready, else 503',
      response: { 200: z.object({ ready: z.boolean() }) },
    },
    handler: () => app.db.row(sql`SELECT true AS ready`),
  });
}
