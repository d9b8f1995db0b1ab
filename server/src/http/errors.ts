import { ERRORS, type ErrorReply } from '@hemstund/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

const MAX_FIELDS_NAMED = 20;

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const fields = error.validation
      .slice(0, MAX_FIELDS_NAMED)
      .map(
        ({ instancePath, message = '' }) =>
          [instancePath.slice(1).replaceAll('/', '.') || 'body', message] as const,
      );
    return new Refusal('invalid_input', Object.fromEntries(fields));
  }
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('invalid_input', { request: error.message });
  return new Refusal('server_fault');
}

/** Gives every failure the one error shape. */
export function replyWithError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, fields } = asRefusal(error);
  if (code === 'server_fault') request.log.error({ err: error }, 'request failed');
  return reply.code(ERRORS[code][0]).send({ code, message, fields } satisfies ErrorReply);
}
