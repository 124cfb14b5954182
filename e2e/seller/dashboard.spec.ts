import { checkScreen, expect, test } from '../support';
import { stockRow } from '../support/seller-steps';
import { button, mentioned } from '../support/locators';

test('the dashboard follows orders live, and each figure opens its list', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const customer = await market.customer({ name: 'Ines Duarte' });
  const phone = await openAs(vendor, '/sell');
  const figure = (text) => phone.getByRole('button', { name: text });
  await expect(mentioned(phone, 'No orders yet')).toBeVisible();
  await checkScreen(phone, 'dashboard-empty');

  const tea = await market.product(vendor, { name: 'Tea', stock: 8, price: 1000 });
  await market.product(vendor, { name: 'Rice', stock: 50 });
  const delivered = await market.order(customer, [[tea, 2]]);
  await market.advance(delivered, 'delivered', {
    customer,
    vendor,
    partner: await market.partner(),
  });
  await market.order(customer, [[tea, 2]]);
  await expect(figure('Revenue $20.00')).toBeVisible();
  await expect(phone.getByRole('region', { name: 'Running low' })).toContainText('4 left');
  await expect(
    phone.getByRole('region', { name: 'Latest orders' }).getByText('Ines Duarte'),
  ).toHaveCount(2);
  await checkScreen(phone, 'dashboard');

  await figure("Today's orders 2").click();
  await expect(phone.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(figure('Ines Duarte')).toHaveCount(2);
  await checkScreen(phone, 'orders-by-day');
  await button(phone, 'Back').click();
  await figure('Low stock 1').click();
  await expect(stockRow(phone, 'Tea')).toBeVisible();
  await expect(stockRow(phone, 'Rice')).toBeHidden();
  await button(phone, 'Back').click();
  await figure('Pending orders 1').click();
  await expect(figure('Ines Duarte')).toHaveCount(1);
  await phone.getByRole('tab', { name: 'Dashboard' }).click();
  await figure('Revenue').click();
  await expect(phone).toHaveURL(/\/sell\/money/);
});

test('the reorder list forecasts, says when it cannot, and is shared as text', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor({ storeName: 'Corner Dairy' });
  const milk = await market.product(vendor, { name: 'Milk', stock: 62, sku: 'MLK-1' });
  await market.product(vendor, { name: 'Kefir', stock: 2 });
  await market.sql(
    `UPDATE products SET created_at = now() - interval '40 days' WHERE id = '${milk.id}'`,
  );
  await vendor.call('POST /stock-moves', {
    body: { kind: 'sold_in_shop', lines: [{ productId: milk.id, delta: -56 }] },
  });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const phone = await openAs(vendor, '/sell/stock/reorder', { permissions });
  await expect(button(phone, 'Milk 6 left · 2 a day · lasts 3 days 8 to order')).toBeVisible();
  await expect(mentioned(phone, 'No forecast: under 7 days of history')).toBeVisible();
  await checkScreen(phone, 'reorder');

  await button(phone, 'Share').click();
  await button(phone, 'Copy the list').click();
  await expect(mentioned(phone, 'Copied')).toBeVisible();
  await checkScreen(phone, 'reorder-share');
  expect(await phone.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Order for Corner Dairy, .*\n\n8 × Milk \(MLK-1\)\nKefir: 2 left$/,
  );
});
