import { z } from 'zod';
import { citySchema } from './city.js';

export default async function cityRoutes(app) {
  app.get('/city', {
    config: { access: 'public' },
    schema: {
      summary: 'The city that this server is for',
      response: { 200: citySchema.extend({ contactEmail: z.string() }) },
    },
    handler: async () => ({ ...app.city, contactEmail: app.settings.CONTACT_EMAIL }),
  });
}
