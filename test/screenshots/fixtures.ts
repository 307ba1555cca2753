import { signInOnPhone, test as baseTest } from '../e2e/support/fixtures';
import { emulateFontScale } from './emulateFontScale';

export interface ScreenshotOptions {
  /** The phone's text size setting. */
  fontScale: number;
}

export const test = baseTest.extend<ScreenshotOptions>({
  fontScale: [1, { option: true }],
  openPhone: async ({ openPhone, apiUrl, fontScale }, provide) => {
    await provide(async ({ email, ...options } = {}) => {
      const phone = await openPhone(options);
      if (fontScale !== 1) await emulateFontScale(phone, fontScale);
      if (email) await signInOnPhone(phone, apiUrl, email);
      return phone;
    });
  },
});

export { createEmail, expect } from '../e2e/support/fixtures';
