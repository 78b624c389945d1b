import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Leaves out what errors carry of their input: a query's values, a request's headers. */
function describeError(thrown: Error & { code?: string }): object {
  if (thrown instanceof DrizzleQueryError) {
    return { ...(thrown.cause && describeError(thrown.cause)), query: thrown.query };
  }
  return { type: thrown.name, code: thrown.code, message: thrown.message, stack: thrown.stack };
}

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      serializers: {
        err: describeError,
        // The route's pattern, never the address: that can hold a reset token or a search.
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
      },
    },
    destination,
  );
