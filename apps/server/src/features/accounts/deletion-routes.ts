import { ACCOUNT, deletionRequestSchema, reauthSchema } from '@ar-clothing/contract';
import { ApiError } from '../../platform/errors.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { signedIn } from './access.ts';
import { requestDeletion, type DeletionPart } from './deletion.ts';
import { verifyIdToken, type GoogleTrust } from './google.ts';
import { checkPassword } from '../../platform/passwords.ts';

export function addDeletionRoute(
  api: Api,
  platform: Platform,
  google: GoogleTrust,
  parts: DeletionPart[],
): void {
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
        await checkPassword(platform, user, { account: user.email, address: ip, ...body });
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
