import { createURL } from 'expo-linking';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

/** No screen has this address, so coming back leaves the app where it was. */
export const paymentReturnUrl = () => createURL('app/paid');

/** Resolves when the patient is back, which says nothing about whether they paid. */
export async function showPaymentPage(pageUrl: string): Promise<void> {
  // A browser would otherwise leave an earlier page hidden behind the app, and open none.
  if (Platform.OS === 'web') dismissAuthSession();
  // With a shared session, iOS first asks whether the app may "sign in" with the payment provider.
  await openAuthSessionAsync(pageUrl, paymentReturnUrl(), { preferEphemeralSession: true });
}
