import { expect, type Locator } from '@playwright/test';

const MOST_TAB_STOPS = 30;

/** Reaches a control as someone without a mouse does. */
export async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let stops = 0; stops < MOST_TAB_STOPS; stops++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${control}`);
}

export async function pressByKeyboard(control: Locator) {
  await tabTo(control);
  await control.page().keyboard.press('Enter');
}

export async function typeByKeyboard(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.insertText(text);
}
