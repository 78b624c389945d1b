import { ERROR_STATUS, type ErrorBody } from '@ar-clothing/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../errors.ts';

const NO_SUCH_THING = new ApiError('not_found', 'There is nothing at this address');

function toApiError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.validationContext === 'params') return NO_SUCH_THING;
  if (error.validation) {
    const faults = error.validation.map(({ instancePath, message }) => [
      instancePath.slice(1).replaceAll('/', '.') || String(error.validationContext),
      message ?? 'Not valid',
    ]);
    const message = faults.map((fault) => fault.join(': ')).join('; ');
    return new ApiError('invalid_request', message, { fields: Object.fromEntries(faults) });
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('too_large', message);
  if (statusCode === 415) return new ApiError('unsupported_type', message);
  if (statusCode === 404) return NO_SUCH_THING;
  if (statusCode < 500) return new ApiError('invalid_request', message);
  return undefined;
}

function send(reply: FastifyReply, { code, message, details }: ApiError) {
  const body: ErrorBody = { code, message, ...details };
  return reply.status(ERROR_STATUS[code]).send(body);
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toApiError(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  return send(reply, refusal ?? new ApiError('internal', 'Something went wrong on our side'));
}

export const answerNotFound = (_request: FastifyRequest, reply: FastifyReply) =>
  send(reply, NO_SUCH_THING);
