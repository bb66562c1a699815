import fastifySwagger from '@fastify/swagger';
import { errorResponseSchema } from '@shipiao/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { App } from './app';

const BINARY_RESPONSE = { 200: { content: { '*/*': { schema: z.file() } } } };

/** Generates the OpenAPI document from the schemas of the routes registered afterwards. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shipiao API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          security: input.route.config?.isPublic ? [] : [{ session: [] }],
          response: Object.assign(
            { default: errorResponseSchema },
            input.schema.response ?? BINARY_RESPONSE,
          ),
        },
      }),
  });

  app.route({
    method: 'GET',
    url: '/openapi.json',
    config: { isPublic: true },
    schema: { hide: true },
    handler: async () => app.swagger(),
  });
}
