import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/errors.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Platform } from '../../platform/platform.ts';
import { findSessionUser } from './sessions.ts';
import type { UserRow } from './tables.ts';

declare module 'fastify' {
  interface FastifyRequest {
    user: UserRow | null;
  }
}

const signInAgain = () => new ApiError('unauthenticated', 'Sign in to continue');

export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** The caller of a route that needs one. */
export function signedIn(request: FastifyRequest): UserRow {
  if (!request.user) throw signInAgain();
  return request.user;
}

/** Enforces the `access` of every route added after this call, and refuses a route without one. */
export function enforceAccess(api: Api, platform: Platform): void {
  api.decorateRequest('user', null);

  api.addHook('onRoute', ({ config, method, url }) => {
    if (!config?.access) throw new Error(`${method} ${url} does not say who may call it`);
  });

  // On arrival, so that a stranger's upload is refused before it is read.
  api.addHook('onRequest', async (request) => {
    const { access = 'public' } = request.routeOptions.config;
    const token = bearerToken(request);
    if (access === 'public' || (access === 'guest' && !token)) return;

    const user = token ? await findSessionUser(platform, token) : undefined;
    if (!user) throw signInAgain();
    request.user = user;
    if (access === 'account') return;
    if (user.approval !== 'approved') {
      throw new ApiError('approval_required', 'Your account has not been approved');
    }
    if (access !== 'guest' && !access.includes(user.role)) {
      throw new ApiError('forbidden', 'Your kind of account cannot do this');
    }
  });
}
