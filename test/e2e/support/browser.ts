import { findChromium, TEST_MEDIA_FLAGS } from '../../../dev/chromium';

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: TEST_MEDIA_FLAGS };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Stockholm',
  permissions: ['camera', 'microphone'],
};
