import fastifyStatic from '@fastify/static';
import { WEB_APP_DIR } from '../../paths.ts';
import type { Api } from './api.ts';

/** Serves the browser build of the app at the root. */
export async function serveWebApp(api: Api): Promise<void> {
  await api.register(fastifyStatic, { root: WEB_APP_DIR, preCompressed: true });
}
