import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function violations(axe) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Checks the screen in both themes. It polls, since a dialog that is still fading in has too little contrast. */
export async function expectAccessible(page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => violations(new AxeBuilder({ page }).withRules('color-contrast'))).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect.poll(() => violations(new AxeBuilder({ page }).withTags(WCAG_22_AA))).toEqual([]);
}
