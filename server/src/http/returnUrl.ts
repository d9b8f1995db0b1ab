import { APP_SCHEME } from '@hemstund/contract';
import type { ServerSettings } from '../context';
import { Refusal } from './refusal';

/** E-ID and the payment page send people back only to our own app. */
export function assertOwnReturnUrl({ allowedOrigins }: ServerSettings, returnUrl: string): void {
  const { protocol, host } = new URL(returnUrl);
  if (protocol === `${APP_SCHEME}:` || allowedOrigins.includes(`${protocol}//${host}`)) return;
  throw new Refusal('invalid_input', { returnUrl: "Use one of the app's own addresses." });
}
