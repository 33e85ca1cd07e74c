import { AppError } from '@fairpenny/core/errors';
import { inMegabytes } from '@fairpenny/core/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function toAppError(error: FastifyError, request: FastifyRequest): AppError {
  if (error instanceof AppError) return error;
  if (error.validation) {
    const fields = error.validation
      .slice(0, 20)
      .map(({ instancePath, message = 'invalid' }) => [instancePath.slice(1).replaceAll('/', '.'), message]);
    return new AppError('invalid_request', undefined, Object.fromEntries(fields.reverse()));
  }
  if (error.statusCode === 413)
    return new AppError('request_too_large', { limit: inMegabytes(request.routeOptions.bodyLimit) });
  return new AppError(error.statusCode && error.statusCode < 500 ? 'invalid_request' : 'server_error');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const appError = toAppError(error, request);
  if (appError.code === 'server_error' && !request.socket.destroyed)
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return reply.code(appError.status).send({ error: appError.toBody() });
}

/** A database error carries the values of the failing row in its details. Those stay out of the log. */
export function loggableError({ name, message, code, stack = '' }: FastifyError): {
  type: string;
  message: string;
  code: string;
  stack: string;
} {
  return { type: name, message, code, stack };
}
