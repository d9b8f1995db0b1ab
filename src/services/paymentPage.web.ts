import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';

export const PAYMENT_RETURN_URL = `${window.location.origin}/app/paid`;

export async function showPaymentPage(pageUrl: string): Promise<void> {
  // An earlier pop-up would otherwise stay hidden behind the app, and none would open.
  dismissAuthSession();
  await openAuthSessionAsync(pageUrl, PAYMENT_RETURN_URL);
}
