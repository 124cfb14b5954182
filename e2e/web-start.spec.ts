import { hash } from 'node:crypto';
import { expect, test } from './support';
import { button, openTab } from './support/locators';

test('a browser keeps only scripts that are named by their text, so an upgrade reaches it', async ({
  page,
}) => {
  const first = page.waitForResponse(/\/app\.\w+\.js$/);
  const later = page.waitForResponse(/\/all-screens-\w+\.js$/);
  const warmUp = page.waitForEvent('worker');
  const opened = await page.goto('/');
  expect((await warmUp).url()).toMatch(/\/warm-up\.\w{32}\.js$/);
  expect(opened.headers()['cache-control']).toBe('no-cache');
  expect((await first).url()).toContain(hash('md5', await (await first).body()));
  expect((await first).headers()['cache-control']).toContain('immutable');
  await button(page, /^Shop/).click();
  expect((await later).headers()['cache-control']).toBe('no-cache');
});

test('a return visit runs the kept script, and asks the server for the page', async ({ page }) => {
  await page.goto('/health');
  await page.evaluate(() => caches.open('/app.of-an-older-release.js'));
  await page.goto('/');
  const script = await page.locator('script[src*="/app."]').getAttribute('src');
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual([script]);

  const opened = await page.goto('/');
  await expect(button(page, /^Shop/)).toBeVisible();
  const kept = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter((entry) => entry.workerFinalSourceType === 'cache')
      .map((entry) => new URL(entry.name).pathname),
  );
  expect(kept).toEqual([script]);
  expect(opened.fromServiceWorker()).toBe(false);
});

test('the app still opens when the browser has thrown the kept script away', async ({ page }) => {
  await page.goto('/');
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    for (const name of await caches.keys()) await caches.delete(name);
  });
  await page.goto('/');
  await button(page, /^Shop/).click();
  await expect(page).toHaveURL('/sign-in');
});

test('a return visit opens its own area, and Back finds the screens as they were left', async ({
  market,
  openAs,
}) => {
  const phone = await openAs(await market.customer());
  await expect(phone).toHaveURL('/shop');
  await phone.goto('/');
  await expect(phone).toHaveURL('/shop');
  const seeAll = await button(phone, 'See all stores').elementHandle();
  await seeAll.click();
  await expect(phone).toHaveURL('/shop/stores');
  await phone.goBack();
  await expect.poll(() => seeAll.isVisible()).toBe(true);

  await openTab(phone, 'Orders');
  await expect(phone).toHaveURL('/shop/orders');
  await phone.goBack();
  await expect.poll(() => seeAll.isVisible()).toBe(true);
});

test('a return visit whose sign-in is gone opens the sign-in screen', async ({
  market,
  openAs,
}) => {
  const phone = await openAs(await market.customer());
  await expect(phone).toHaveURL('/shop');
  await phone.evaluate(() => localStorage.removeItem('session.token'));
  await phone.goto('/');
  await expect(phone).toHaveURL('/sign-in');
});
