/** There is no return address: it would open in a new tab, and the sign-in belongs to this one. */
export const thisDevice = () =>
  ({ device: matchMedia('(pointer: coarse)').matches ? 'mobile' : 'computer' }) as const;

/** An app's own scheme leaves this page in place. A web address needs a tab of its own to do so. */
export async function openEidApp(launchUrl: string): Promise<void> {
  window.open(launchUrl, launchUrl.startsWith('http') ? '_blank' : '_self', 'noopener');
}
