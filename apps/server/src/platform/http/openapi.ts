import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json';
import type { Api } from './api.ts';

/** Serves /docs. It describes the routes that are added after this call. */
export async function serveOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Ar Clothing', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema, url } = jsonSchemaTransform(document);
      const security = document.route.config?.access === 'public' ? [] : [{ session: [] }];
      return { url, schema: { tags: [url.split('/')[1]], security, ...schema } };
    },
  });
  await api.register(swaggerUi, { routePrefix: '/docs' });
}
