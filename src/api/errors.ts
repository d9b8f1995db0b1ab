import type { ErrorCode } from '@hemstund/contract';

/** A refusal from the server, or `unreachable` when no reply came, in which case it may still have acted. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode | 'unreachable',
    /** What is wrong with each field, by its name. */
    readonly fields: Record<string, string> = {},
  ) {
    super(code);
  }
}
