import type { ErrorCode } from '@hemstund/contract';

export class ApiError extends Error {
  constructor(readonly code: ErrorCode | 'unreachable') {
    super(code);
  }
}
