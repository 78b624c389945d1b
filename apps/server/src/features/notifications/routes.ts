import {
  idParamsSchema,
  inboxSchema,
  pageQuerySchema,
  pushTokenSchema,
  ROLES,
} from '@ar-clothing/contract';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { bearerToken, signedIn } from '../accounts/access.ts';
import { listInbox, markAllRead, markRead } from './inbox.ts';
import { savePushToken } from './push-tokens.ts';

export function addNotificationRoutes(api: Api, platform: Platform): void {
  const config = { access: ROLES };

  api.get(
    '/notifications',
    { config, schema: { querystring: pageQuerySchema, response: { 200: inboxSchema } } },
    (request) => listInbox(platform.db, signedIn(request).id, request.query.cursor),
  );

  api.post('/notifications/read', { config }, async (request, reply) => {
    await markAllRead(platform, signedIn(request).id);
    return reply.status(204).send();
  });

  api.post(
    '/notifications/:id/read',
    { config, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await markRead(platform, signedIn(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/push-tokens',
    { config, schema: { body: pushTokenSchema } },
    async (request, reply) => {
      await savePushToken(platform.db, bearerToken(request), request.body);
      return reply.status(204).send();
    },
  );
}
