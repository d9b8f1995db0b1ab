import type { Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: Name) => page.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: Name) => page.getByRole('heading', { name });
export const radio = (page: Page, name: Name) => page.getByRole('radio', { name });
export const tab = (page: Page, name: Name) => page.getByRole('tab', { name });

/** Text on the screen in front. Those behind it stay in the document. */
export const shown = (page: Page, text: Name) => page.getByText(text).filter({ visible: true });
