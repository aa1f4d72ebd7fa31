import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

/** Adds what holds for every route, so that no route has to repeat it. */
function describeRoute({ schema, ...input }) {
  const { access } = input.route.config;
  return jsonSchemaTransform({
    ...input,
    schema: {
      ...schema,
      'x-access': access,
      security: access === 'public' ? [] : [{ session: [] }],
      response: { ...schema.response, default: errorSchema },
    },
  });
}

/** Serves an OpenAPI document of the routes that are registered after this. */
export function publishOpenApi(app) {
  app.register(swagger, {
    transform: describeRoute,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kinbite', version: '1.0.0' },
      servers: [{ url: app.settings.PUBLIC_URL }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });

  app.get('/openapi.json', {
    config: { access: 'public' },
    schema: { response: { 200: z.looseObject({}) } },
    handler: async () => app.swagger(),
  });
}
