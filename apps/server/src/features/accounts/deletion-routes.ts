import {
  ACCOUNT,
  accountFateSchema,
  deletionRequestSchema,
  idParamsSchema,
  reauthSchema,
} from '@ar-clothing/contract';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../platform/errors.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { signedIn } from './access.ts';
import { requestDeletion, type DeletionPart } from './deletion.ts';
import { verifyIdToken, type GoogleTrust } from './google.ts';
import { deletionRequests } from './tables.ts';
import { checkPassword, PASSWORD_ALONE } from '../../platform/passwords.ts';

export function addDeletionRoutes(
  api: Api,
  platform: Platform,
  google: GoogleTrust,
  parts: DeletionPart[],
): void {
  // Open to anyone who knows the id, because the phone that asks has no session left.
  api.get(
    '/auth/deleted/:id',
    {
      config: { access: 'public' },
      schema: { params: idParamsSchema, response: { 200: accountFateSchema } },
    },
    async ({ params }) => ({
      deleted:
        (await platform.db.$count(deletionRequests, eq(deletionRequests.userId, params.id))) > 0,
    }),
  );

  api.post(
    '/auth/delete-request',
    {
      config: { access: 'account' },
      schema: { body: reauthSchema, response: { 201: deletionRequestSchema } },
    },
    async (request, reply) => {
      const { body, ip } = request;
      const user = signedIn(request);
      if ('password' in body) {
        await checkPassword(
          platform,
          user,
          { account: user.email, address: ip, ...body },
          PASSWORD_ALONE,
        );
      } else {
        const { sub } = await verifyIdToken(platform, google, body.idToken, ACCOUNT.reauthMs);
        if (sub !== user.googleSub) {
          throw new ApiError(
            'invalid_google_token',
            'Use the Google account that you sign in with',
          );
        }
      }
      return reply.status(201).send(await requestDeletion(platform, parts, user.id));
    },
  );
}
