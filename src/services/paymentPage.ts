import { APP_SCHEME } from '@hemstund/contract';
import { openAuthSessionAsync } from 'expo-web-browser';

/** No screen has this address, so coming back leaves the app where it was. */
export const PAYMENT_RETURN_URL = `${APP_SCHEME}://app/paid`;

/** Resolves when the patient is back, which says nothing about whether they paid. */
export async function showPaymentPage(pageUrl: string): Promise<void> {
  // With a shared session, iOS first asks whether the app may "sign in" with the payment provider.
  await openAuthSessionAsync(pageUrl, PAYMENT_RETURN_URL, { preferEphemeralSession: true });
}
