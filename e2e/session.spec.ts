import { STAND_IN_CODE } from '../test-support/fixtures';
import { checkScreen, expect, test } from './support';
import { askForCode, signOut } from './support/entry-steps';
import { button, field } from './support/locators';

test.describe(() => {
  test.use({ ownServer: { CODE_RESEND_SECONDS: '0' } });

  test('a 401 returns to sign-in, and keeps the cart for the same customer', async ({
    market,
    openAs,
  }) => {
    const [customer, vendor] = [await market.customer(), await market.vendor()];
    const product = await market.product(vendor, { name: 'Rye crackers' });
    const page = await openAs(customer, `/shop/product/${product.id}`);
    await button(page, /^Add to cart/).click();

    await customer.call('POST /auth/logout');
    await expect(page.getByText('You were signed out')).toBeVisible();
    await askForCode(page, customer.phone);
    await field(page, 'Sign-in code').fill(STAND_IN_CODE);
    await page.getByRole('tab', { name: 'Cart' }).click();
    await expect(page.getByText('Rye crackers').filter({ visible: true }).last()).toBeVisible();
    await expect(page.getByRole('button', { name: /^Checkout/ })).toBeEnabled();
  });
});

test('signing out returns to the role picker and leaves nothing behind', async ({
  market,
  openAs,
}) => {
  const customer = await market.customer({ name: 'Imani Okafor' });
  const page = await openAs(customer, '/shop/addresses');
  await expect(page.getByText('12 Alder Street')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await signOut(page);

  await expect(page.getByRole('heading', { name: 'What brings you here?' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Imani|Alder|session\.token/);
  await expect(customer.call('GET /me')).rejects.toThrow();
});

test("a reload keeps its screen, and another role's address leads home", async ({
  market,
  openAs,
}) => {
  const page = await openAs(await market.customer(), '/shop/addresses');
  await expect(page.getByText('12 Alder Street')).toBeVisible();
  await page.reload();
  await expect(page.getByText('12 Alder Street')).toBeVisible();
  await page.goto('/sell/profile');
  await expect(page).toHaveURL('/shop');
  await page.goto('/shop/no-such-page');
  await button(page, 'Go to the start').click();
  await expect(page).toHaveURL('/shop');
});

test('suspension closes the store at once, and lifting it opens it again', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const setStatus = (status) =>
    market.sql(`UPDATE vendors SET status = '${status}' WHERE id = '${vendor.id}'`);
  const page = await openAs(vendor, '/sell/profile');
  await expect(page.getByRole('switch', { name: 'Open for orders' })).toBeVisible();
  await setStatus('suspended');
  await expect(page.getByRole('heading', { name: 'Account suspended' })).toBeVisible();
  await checkScreen(page, 'entry-suspended');
  await setStatus('approved');
  await page.reload();
  await expect(page).toHaveURL('/sell');
});

test('a slow call shows a spinner, times out at 15 s and offers a retry', async ({
  market,
  openAs,
}) => {
  const page = await openAs(await market.customer(), '/shop/account');
  await page.clock.install();
  await page.route(/\/addresses(\?|$)/, () => {});
  const asked = page.waitForRequest(/\/addresses(\?|$)/);
  await button(page, 'Addresses').click();
  await asked;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  // A live hint may start the call again, so the clock moves until one has timed out.
  await expect(async () => {
    await page.clock.fastForward(15_000);
    await expect(page.getByText('This is taking too long')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('12 Alder Street')).toBeVisible();
});

test('with the server out of reach, a restart shows the cache and recovers by itself', async ({
  market,
  openAs,
}) => {
  const customer = await market.customer();
  const page = await openAs(customer, '/shop/addresses');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('12 Alder Street'));

  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.reload();
  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();
  await expect(page.getByText('12 Alder Street')).toBeVisible();

  await customer.call('PATCH /addresses/:id', {
    params: { id: customer.addressId },
    body: { line1: '7 Birch Way' },
  });
  await page.unrouteAll();
  await expect(page.getByText('7 Birch Way')).toBeVisible();
});

test('a notice shows as a banner that opens its order', async ({ market, openAs }) => {
  const [customer, vendor] = [await market.customer(), await market.vendor()];
  const order = await market.order(customer, [[await market.product(vendor), 1]]);
  const page = await openAs(customer, '/shop/account');
  const connected = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40')),
    );
  await page.reload();
  await connected;
  await market.advance(order, 'accepted', { customer, vendor });
  await button(page, 'View').click();
  await expect(page).toHaveURL(`/shop/order/${order.id}`);
});
