import {
  googleSignInSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@ar-clothing/contract';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { bearerToken } from './access.ts';
import { googleAccount, type GoogleTrust } from './google.ts';
import { checkPassword, hashPassword } from '../../platform/passwords.ts';
import { endSession, startSession } from './sessions.ts';
import { createUser, findUserByEmail } from './users.ts';

const SIGN_UP_LIMIT: RateLimit = {
  name: 'sign-up',
  windowMs: 15 * 60_000,
  perAccount: 30,
  perAddress: 100,
};

export function addAuthRoutes(api: Api, platform: Platform, google: GoogleTrust): void {
  const config = { access: 'public' } as const;

  api.post(
    '/auth/signup',
    { config, schema: { body: signUpSchema, response: { 201: sessionSchema } } },
    async ({ body: { password, ...details }, ip }, reply) => {
      await enforceRateLimit(platform, SIGN_UP_LIMIT, { account: details.email, address: ip });
      const passwordHash = await hashPassword(password);
      const user = await createUser(platform, { ...details, passwordHash });
      return reply.status(201).send(await startSession(platform, user));
    },
  );

  api.post(
    '/auth/login',
    { config, schema: { body: signInSchema, response: { 200: sessionSchema } } },
    async ({ body: { email, password }, ip }) => {
      const user = await findUserByEmail(platform.db, email);
      const attempt = { account: email, address: ip, password };
      return startSession(platform, await checkPassword(platform, user, attempt));
    },
  );

  api.post(
    '/auth/google',
    { config, schema: { body: googleSignInSchema, response: { 200: sessionSchema } } },
    async ({ body, ip }) => startSession(platform, await googleAccount(platform, google, body, ip)),
  );

  api.post('/auth/logout', { config: { access: 'account' } }, async (request, reply) => {
    await endSession(platform.db, bearerToken(request));
    return reply.status(204).send();
  });
}
