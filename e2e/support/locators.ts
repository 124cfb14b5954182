import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope: Scope, name: string): Locator =>
  scope.getByRole('textbox', { name, exact: true });

/** Whole text on the screen in front, since those under it stay in the page. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Like `shown`, for text that may be part of something longer. */
export const mentioned = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();
