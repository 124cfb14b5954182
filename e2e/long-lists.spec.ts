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

for (const [role, path] of [
  ['vendor', '/sell/stock'],
  ['customer', '/shop/search'],
]) {
  test(`a new search on ${path} shows its first rows, however far the list was scrolled`, async ({
    market,
    openAs,
  }) => {
    const vendor = await storeOf(market, 80);
    const word = `lot${vendor.id.slice(-8)}`;
    await market.sql(`UPDATE products
      SET name = name || ' ${word}', name_key = name_key || ' ${word}', words = 'item ${word}'
      WHERE vendor_id = '${vendor.id}'`);
    const phone = await openAs(role === 'vendor' ? vendor : await market.customer(), path);
    const search = async (q) => {
      const answer = phone.waitForResponse(
        (reply) => new URL(reply.url()).searchParams.get('q') === q,
      );
      await phone.getByRole('searchbox').fill(q);
      const { items } = await (await answer).json();
      return items.map(({ name }) => shown(phone, name));
    };
    await scrollTo((await search(word))[18], 300);

    const [first] = await search(`${word} item`);

    await expect(first).toBeInViewport();
  });
}

test("Home's shelf goes on past its first page of stores", async ({ market, openAs }) => {
  await Promise.all(Array.from({ length: 21 }, () => market.vendor()));
  const customer = await market.customer();
  const { nextCursor } = await customer.call('GET /stores');
  const [later] = (await customer.call('GET /stores', { query: { cursor: nextCursor } })).items;
  const phone = await openAs(customer, '/shop');

  await phone.getByRole('button', { name: 'Open' }).first().hover();
  await expect(async () => {
    await phone.mouse.wheel(300, 0);
    const tile = phone.getByRole('button', { name: new RegExp(`^${later.storeName}`) });
    await expect(tile).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
