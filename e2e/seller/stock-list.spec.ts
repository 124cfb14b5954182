import { checkScreen, expect, test } from '../support';
import {
  bulkProductsSql,
  expectRow,
  expectSaved,
  ledgerOf,
  loseReplies,
  scan,
  stockRow,
} from '../support/seller-steps';
import { button, field, mentioned, scrollTo } from '../support/locators';

test('rapid taps show before the server answers, and are all saved', async ({ market, openAs }) => {
  const vendor = await market.vendor();
  const tea = await market.product(vendor, { name: 'Tea', stock: 10 });
  const phone = await openAs(vendor, '/sell/stock');
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await phone.route('**/stock-moves', async (route) => {
    const response = await route.fetch();
    await held;
    await route.fulfill({ response });
  });

  await button(phone, 'Receive one Tea').click();
  // The list hears of the saved tap over the socket first, and must not count it twice.
  await expectSaved(vendor, tea, [11, 0, 11]);
  await button(phone, 'Sell one Tea').click({ clickCount: 14 });
  await expectRow(phone, 'Tea', [0, 0, 0]);
  await expect(button(phone, 'Sell one Tea')).toBeDisabled();
  answer();
  await expectSaved(vendor, tea, [0, 0, 0]);
  await expect(phone.getByRole('radio', { name: 'Out: 1' })).toBeVisible();
  await expectRow(phone, 'Tea', [0, 0, 0]);
});

test('a tap whose reply is lost is saved once, across a restart', async ({ market, openAs }) => {
  const vendor = await market.vendor();
  const tea = await market.product(vendor, { name: 'Tea', stock: 10 });
  const phone = await openAs(vendor, '/sell/stock');
  const stopLosing = await loseReplies(phone, '/stock-moves');
  await button(phone, 'Sell one Tea').click();
  await expectSaved(vendor, tea, [9, 0, 9]);
  await phone.reload();
  await expectRow(phone, 'Tea', [9, 0, 9]);
  await stopLosing();
  await expect(mentioned(phone, /^Saved$/)).toBeVisible();
  expect(await ledgerOf(vendor, tea)).toEqual(['opening 10', 'sold_in_shop -1']);
  await button(phone, 'Undo').click();
  await expectRow(phone, 'Tea', [10, 0, 10]);
});

test('taps made offline are sent later, and one that is refused says why', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const tea = await market.product(vendor, { name: 'Tea', stock: 10 });
  const jam = await market.product(vendor, { name: 'Jam', stock: 1 });
  const phone = await openAs(vendor, '/sell/stock');
  await expectRow(phone, 'Jam', [1, 0, 1]);
  await phone.context().setOffline(true);
  await button(phone, 'Sell one Jam').click();
  await button(phone, 'Sell one Tea').click();
  await expect(mentioned(phone, '2 changes to send when online')).toBeVisible();
  await checkScreen(phone, 'stock-offline');
  await vendor.call('POST /stock-moves', {
    body: { kind: 'expired', lines: [{ productId: jam.id, delta: -1 }] },
  });

  await phone.context().setOffline(false);
  await expect(mentioned(phone, 'Not saved: Sold in shop: 1 × Jam')).toBeVisible();
  await expect(mentioned(phone, 'Jam has only 0 on hand')).toBeVisible();
  await expectSaved(vendor, tea, [9, 0, 9]);
  await checkScreen(phone, 'stock-refused');
});

test('two taps mark a product sold out, and its orders keep their goods', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const tea = await market.product(vendor, { name: 'Tea', stock: 10 });
  const phone = await openAs(vendor, '/sell/stock');
  await expectRow(phone, 'Tea', [10, 0, 10]);
  await market.order(await market.customer(), [[tea, 2]]);
  await expectRow(phone, 'Tea', [10, 2, 8]);
  await stockRow(phone, 'Tea').click();
  await button(phone, 'Mark sold out').click();
  await expectRow(phone, 'Tea', [2, 2, 0]);
  // The low-stock alert that follows must not take the place of Undo.
  await expect(phone.getByRole('radio', { name: 'Out: 1' })).toBeVisible();
  await button(phone, 'Undo').click();
  await expectRow(phone, 'Tea', [10, 2, 8]);
});

test('"Set to" is refused when the figure moved, and keeps what was typed', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const tea = await market.product(vendor, { name: 'Tea', stock: 10 });
  const phone = await openAs(vendor, '/sell/stock');
  await stockRow(phone, 'Tea').click();
  await phone.getByRole('tab', { name: 'Set to' }).click();
  await field(phone, 'New figure on hand').fill('5000000');
  await expect(mentioned(phone, 'Enter 1,000,000 or less')).toBeVisible();
  await field(phone, 'New figure on hand').fill('7');
  await field(phone, 'Note (optional)').fill('Top shelf');
  await vendor.call('POST /stock-moves', {
    body: { kind: 'sold_in_shop', lines: [{ productId: tea.id, delta: -1 }] },
  });

  await button(phone, 'Save').click();
  await expect(mentioned(phone, 'on hand has just changed to 9')).toBeVisible();
  await expect(field(phone, 'New figure on hand')).toHaveValue('7');
  await expect(field(phone, 'Note (optional)')).toHaveValue('Top shelf');
  await checkScreen(phone, 'adjust-moved');
  await button(phone, 'Save').click();
  await expectRow(phone, 'Tea', [7, 0, 7]);
});

test('the tiles filter the list, and a shortage leads to its orders', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const name = 'Extra mature farmhouse cheddar with cracked black pepper, 400 g wedge';
  const cheese = await market.product(vendor, { name, stock: 3, sku: 'CHEDDAR-PEPPER-400-WEDGE' });
  await market.product(vendor, { name: 'Rice', stock: 125_000 });
  await market.product(vendor, { name: 'Jam', stock: 2 });
  const order = await market.order(await market.customer(), [[cheese, 3]]);
  await vendor.call('POST /stock-moves', {
    body: { kind: 'expired', lines: [{ productId: cheese.id, delta: -2 }] },
  });
  const phone = await openAs(vendor, '/sell/stock');
  await expect(stockRow(phone, 'Rice')).toBeVisible();
  await checkScreen(phone, 'stock-levels');

  await phone.getByRole('radio', { name: 'Low: 2' }).click();
  await expect(stockRow(phone, 'Rice')).toBeHidden();
  await phone.getByRole('radio', { name: 'Short: 1' }).click();
  await expect(stockRow(phone, 'Jam')).toBeHidden();
  await stockRow(phone, name).click();
  await button(phone.getByRole('dialog'), 'History').click();
  await expect(mentioned(phone, 'Short by 2')).toBeVisible();
  await checkScreen(phone, 'product-short');
  await phone.getByRole('button', { name: new RegExp(`^Order.#${order.number} .*× 3`) }).click();
  await expect(phone).toHaveURL(new RegExp(`/sell/order/${order.id}`));
});

test('far down a long list, a live change reads only the pages near the screen', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  await market.sql(bulkProductsSql(vendor, 1000));
  const phone = await openAs(vendor, '/sell/stock');
  const sell = async (code) => {
    const [{ id }] = (await vendor.call('GET /vendor/products', { query: { code } })).items;
    await vendor.call('POST /stock-moves', {
      body: { kind: 'sold_in_shop', lines: [{ productId: id, delta: -1 }] },
    });
  };
  await expectRow(phone, 'Item 00001', [20, 0, 20]);
  await scrollTo(stockRow(phone, 'Item 01000'), 6000);

  const reads = [];
  phone.on(
    'request',
    (request) => request.url().includes('/vendor/products') && reads.push(request.url()),
  );
  await sell('W00001');
  await sell('W01000');
  await expectRow(phone, 'Item 01000', [19, 0, 19]);
  expect(reads.length).toBeLessThanOrEqual(8);

  await phone.mouse.wheel(0, -1_000_000);
  await expectRow(phone, 'Item 00001', [19, 0, 19]);
  expect(reads.length).toBeLessThanOrEqual(16);
});

test('signing out names the stock work that it would discard', async ({ market, openAs }) => {
  const vendor = await market.vendor();
  const tea = await market.product(vendor, { name: 'Tea', stock: 10, sku: 'TEA' });
  const phone = await openAs(vendor, '/sell/stock/receive');
  await scan(phone, 'TEA');
  await expect(button(phone, /^Remove Tea/)).toBeVisible();
  await phone.route('**/stock-moves', (route) => route.abort());
  await phone.goto('/sell/stock');
  await button(phone, 'Sell one Tea').click();
  await phone.goto('/sell/profile');

  await button(phone, 'Sign out').click();
  await expect(phone.getByRole('dialog')).toContainText('1 stock change waiting to be sent');
  await expect(phone.getByRole('dialog')).toContainText('a delivery of 1 product');
  await checkScreen(phone, 'sign-out-unsaved');
  await button(phone, 'Stay signed in').click();
  await phone.unrouteAll();
  await expectSaved(vendor, tea, [9, 0, 9]);
});
