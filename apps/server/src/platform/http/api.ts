import type { Role } from '@ar-clothing/contract';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Platform } from '../platform.ts';
import { answerError, answerNotFound } from './answer-error.ts';
import { MULTIPART_OPTIONS } from './upload.ts';

/**
 * Who may call a route.
 * - `public`: anyone; the route does any checking itself.
 * - `guest`: anyone, but a token that is sent must be an approved account's.
 * - `account`: any signed-in account, approved or not.
 * - a list of roles: approved accounts with one of them.
 */
export type Access = 'public' | 'guest' | 'account' | readonly Role[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

/** Long enough for a 10 MB photo on a slow link, short enough to drop a stalled one. */
const RECEIVE_TIMEOUT_MS = 10 * 60_000;

export async function createApi({ log, settings }: Platform) {
  const loggerInstance: FastifyBaseLogger = log;
  const api = Fastify({
    loggerInstance,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(answerNotFound);

  // Clients send this content type on actions that have no body, such as signing out.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null)),
  );

  await api.register(helmet, {
    // Google's sign-in window reports back to the page that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // With no referrer at all, browsers send a null Origin on the back office's own forms.
    referrerPolicy: { policy: 'same-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // A sandbox is reached over plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
  });
  // Calls carry a bearer token and no cookie, so other origins gain nothing by this.
  await api.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  await api.register(cookie);
  await api.register(multipart, MULTIPART_OPTIONS);
  return api;
}

export type Api = Awaited<ReturnType<typeof createApi>>;
