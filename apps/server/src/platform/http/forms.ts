import formbody from '@fastify/formbody';
import type { Api } from './api.ts';

/** Adds routes that take HTML forms. They are pages, so the OpenAPI document leaves them out. */
export async function addPages(api: Api, add: (pages: Api) => void): Promise<void> {
  await api.register(async (pages: Api) => {
    pages.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, hide: true };
    });
    await pages.register(formbody);
    add(pages);
  });
}
