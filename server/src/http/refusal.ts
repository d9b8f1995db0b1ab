import { ERRORS, type ErrorCode, type ErrorReply } from '@hemstund/contract';

/** An expected "no". Thrown anywhere, it rolls the transaction back and reaches the app as its code. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: ErrorReply['fields'],
  ) {
    super(ERRORS[code][1]);
  }
}
