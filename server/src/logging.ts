import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import pg from 'pg';

const PERSONAL_NUMBER_OR_EMAIL = /\b(\d{2})?\d{6}[-+]?\d{4}\b|[^\s<@]{1,64}@[^\s>@/]+/g;

type LoggedError = { type: string; message: string; stack: string; code?: unknown; cause?: LoggedError };

/** Drizzle quotes a failed query's parameters, and PostgreSQL and JSON.parse quote the value they refuse. */
function safeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (error instanceof pg.DatabaseError)
    return [error.routine, error.table, error.constraint].filter(Boolean).join(' ');
  if (error instanceof SyntaxError) return 'Text could not be parsed.';
  return error.message.replace(PERSONAL_NUMBER_OR_EMAIL, '[removed]');
}

function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: safeMessage(error),
    stack: error.stack?.replace(error.message, '') ?? '',
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** Logs hold no health text and no personal number, so requests and errors are cut down to what is safe. */
export const logSerializers = {
  err: describeError,
  req: ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url }),
};
