import { createHmac } from 'node:crypto';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { SignInAttempt } from '../db/schema/signIn';

/** The text of BankID's animated QR code, which changes every second. */
export function qrDataOf(order: NonNullable<SignInAttempt['order']>, now: Date): string {
  // This server's clock may be a little behind that of the one that made the order.
  const seconds = Math.max(0, differenceInSeconds(now, order.receivedAtMs));
  const code = createHmac('sha256', order.qrStartSecret).update(String(seconds)).digest('hex');
  return `bankid.${order.qrStartToken}.${seconds}.${code}`;
}
