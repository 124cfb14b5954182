import { checkScreen, expect, test } from './support';
import { button, field, mentioned, shown } from './support/locators';
import { stockRow } from './support/seller-steps';

test.use({ ownServer: { CURRENCY: 'JPY' } });

test('large amounts of yen and names with no spaces fit a small phone', async ({
  market,
  openAs,
}) => {
  const name = 'W'.repeat(80);
  const [vendor, customer, partner] = await Promise.all([
    market.vendor({ storeName: name }),
    market.customer({ name }),
    market.partner({ name }),
  ]);
  const piano = await market.product(vendor, { name, price: 1_234_567, stock: 200 });
  const order = await market.order(customer, [[piano, 99]]);
  await market.advance(order, 'delivered', { customer, vendor, partner });

  const phone = await openAs(vendor, '/sell', { viewport: { width: 360, height: 740 } });
  const revenue = button(phone, /^Revenue/).getByText('¥122,222,133');
  expect(await revenue.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  await checkScreen(phone, 'long-dashboard');

  await phone.goto('/sell/stock');
  await stockRow(phone, name).click();
  await expect(button(phone, 'Close')).toBeInViewport();
  await checkScreen(phone, 'long-adjust');

  await phone.goto(`/sell/product/${piano.id}`);
  await field(phone, 'Price').fill('15.50');
  await button(phone, 'Save').click();
  await expect(shown(phone, 'Enter an amount, such as 450')).toBeVisible();
  await button(phone, 'Archive product').click();
  await expect(mentioned(phone, 'It leaves your store')).toBeVisible();
  await checkScreen(phone, 'long-question');
});
