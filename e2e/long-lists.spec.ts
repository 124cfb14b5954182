import { expect, test } from './support';
import { button, field, openTab, scrollTo, shown } from './support/locators';
import { bulkProductsSql, expectRow, stockRow } from './support/seller-steps';

async function storeOf(market, products) {
  const vendor = await market.vendor();
  await market.sql(bulkProductsSql(vendor, products));
  return vendor;
}

test('a list keeps its place under another screen, and behind another tab', async ({
  market,
  openAs,
}) => {
  const phone = await openAs(await storeOf(market, 200), '/sell/products');
  const tile = shown(phone, 'Item 00081');
  await expect(shown(phone, 'Item 00001')).toBeVisible();
  await scrollTo(tile, 400);
  await tile.hover();
  const place = await tile.boundingBox();

  await tile.click();
  await expect(field(phone, 'Name')).toHaveValue('Item 00081');
  await button(phone, 'Back').click();
  await expect.poll(() => tile.boundingBox()).toEqual(place);

  await openTab(phone, 'Money');
  await expect(tile).toBeHidden();
  await openTab(phone, 'Products');
  await expect.poll(() => tile.boundingBox()).toEqual(place);
});

test('a list draws only the rows near the screen, and fills a tall window', async ({
  market,
  openAs,
}) => {
  const phone = await openAs(await storeOf(market, 400), '/sell/stock');
  await expectRow(phone, 'Item 00001', [20, 0, 20]);
  await scrollTo(stockRow(phone, 'Item 00200'), 500);
  expect(await stockRow(phone, 'Item \\d+').count()).toBeLessThan(40);

  await phone.setViewportSize({ width: 390, height: 4000 });
  await expect(stockRow(phone, 'Item 00240')).toBeInViewport();
});

test('a count goes on in a row that was scrolled away, and Tab reaches every row', async ({
  market,
  openAs,
}) => {
  const phone = await openAs(await storeOf(market, 300), '/sell/stock/count');
  await button(phone, 'Start counting').click();
  const count = (number) => field(phone, `Count of Item ${String(number).padStart(5, '0')}`);
  await count(1).pressSequentially('1');
  await scrollTo(count(300), 6000);
  await phone.keyboard.press('ArrowRight');
  await phone.keyboard.type('2');
  await expect(count(1)).toHaveValue('12');
  await expect(count(2)).toBeInViewport();

  for (let number = 2; number <= 40; number++) {
    // Past this row's plus and the next one's minus.
    for (let press = 0; press < 3; press++) await phone.keyboard.press('Tab');
    await expect(count(number)).toBeFocused();
  }
});

test('saved rows are refreshed on a slow link, though the end is reached first', async ({
  market,
  openAs,
}) => {
  const vendor = await storeOf(market, 60);
  const phone = await openAs(vendor, '/sell/stock');
  await phone.waitForFunction(() => JSON.stringify(localStorage).includes('Item 00050'));
  await phone.goto('/health');
  await market.sql(`INSERT INTO stock_moves (product_id, kind, on_hand_delta)
    SELECT id, 'lost', -5 FROM products WHERE vendor_id = '${vendor.id}'`);

  let answer;
  const slowLink = new Promise((resolve) => (answer = resolve));
  await phone.route('**/vendor/products?*', (route) => slowLink.then(() => route.continue()));
  // A socket that connects would refresh the list once more.
  await phone.routeWebSocket(/socket\.io/, () => {});
  await phone.goto('/sell/stock');
  await expectRow(phone, 'Item 00001', [20, 0, 20]);
  await scrollTo(stockRow(phone, 'Item 00050'), 6000);
  answer();
  await expectRow(phone, 'Item 00050', [15, 0, 15]);
  await expectRow(phone, 'Item 00051', [15, 0, 15]);
});
