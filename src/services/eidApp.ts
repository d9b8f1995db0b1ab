import { APP_SCHEME } from '@hemstund/contract';
import { Linking } from 'react-native';

export const thisDevice = () => ({ device: 'mobile', returnUrl: `${APP_SCHEME}://app/sign-in` }) as const;

/** Rejects when nothing on the phone can open the address. */
export async function openEidApp(launchUrl: string): Promise<void> {
  await Linking.openURL(launchUrl);
}
