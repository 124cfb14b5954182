import { expect, type Locator, type Page } from '@playwright/test';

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

/** Turns the wheel over a list by `step` pixels at a time, until the row is on screen. */
export async function scrollTo(row: Locator, step: number): Promise<void> {
  const page = row.page();
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, step);
    // On a slow machine the wheel would otherwise pass the row before it is drawn.
    await page.evaluate(async () => {
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    });
    await expect(row).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}
