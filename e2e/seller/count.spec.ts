import { checkScreen, expect, test } from '../support';
import {
  bulkProductsSql,
  expectRow,
  expectSaved,
  ledgerOf,
  loseReplies,
  scan,
} from '../support/seller-steps';
import { button, field, mentioned } from '../support/locators';

test('a category is counted offline, and the count survives a restart', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const drinks = { categoryId: 'drinks', stock: 10 };
  const cola = await market.product(vendor, { ...drinks, name: 'Cola', barcode: '049000000443' });
  const tonic = await market.product(vendor, { ...drinks, name: 'Tónic' });
  const cider = await market.product(vendor, { ...drinks, name: 'Cider' });
  await market.product(vendor, { name: 'Rice' });
  const phone = await openAs(vendor, '/sell/stock/count');
  await button(phone, 'What to count: Whole store').click();
  await phone.getByRole('radio', { name: 'Drinks' }).click();
  await button(phone, 'Start counting').click();
  await expect(mentioned(phone, '0 of 3 counted')).toBeVisible();

  await phone.context().setOffline(true);
  await scan(phone, '0049000000443', '49000000443', '049000000443');
  await expect(
    field(phone.getByRole('group', { name: 'Just scanned' }), 'Count of Cola'),
  ).toHaveValue('3');
  await checkScreen(phone, 'count-offline');
  await phone.getByRole('searchbox').fill('tonic');
  await expect(field(phone, 'Count of Cider')).toBeHidden();
  await field(phone, 'Count of Tónic').fill('0');
  await expect(button(phone, 'Review')).toBeDisabled();

  await phone.context().setOffline(false);
  await phone.goto('/sell/stock');
  await button(phone, 'Count, in progress').click();
  await expect(field(phone, 'Count of Cola')).toHaveValue('3');
  await phone.getByRole('tab', { name: 'To count' }).click();
  await expect(field(phone, 'Count of Cola')).toBeHidden();
  await button(phone, 'Review').click();
  await expect(mentioned(phone, '1 product was not counted')).toBeVisible();
  await button(phone, 'Apply count').click();
  await expect(mentioned(phone, 'Count applied to 2 products')).toBeVisible();
  await expectSaved(vendor, cola, [3, 0, 3]);
  await expectSaved(vendor, tonic, [0, 0, 0]);
  await expectSaved(vendor, cider, [10, 0, 10]);
});

test('the review shows a sale entered late, and a stale line is counted again', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const tea = await market.product(vendor, { name: 'Tea', stock: 10, cost: 200 });
  const jam = await market.product(vendor, { name: 'Jam', stock: 10 });
  const phone = await openAs(vendor, '/sell/stock');
  await button(phone, 'Count').click();
  await button(phone, 'Start counting').click();
  await field(phone, 'Count of Tea').fill('9');
  await field(phone, 'Count of Jam').fill('6 jars');
  await button(phone, 'Review').click();
  await expect(mentioned(phone, 'Check Jam before you review')).toBeVisible();
  await field(phone, 'Count of Jam').fill('6');
  await button(phone, 'Clear search').click();
  await checkScreen(phone, 'count-typed');
  const move = (kind, { id }) =>
    vendor.call('POST /stock-moves', { body: { kind, lines: [{ productId: id, delta: -1 }] } });
  await move('sold_in_shop', tea);
  await move('correction', jam);

  await button(phone, 'Review').click();
  await expect(phone.getByRole('group', { name: 'Tea' })).toContainText(/Sold in shop\s−1/);
  await expect(phone.getByRole('group', { name: 'Jam' })).toContainText('will not be applied');
  await checkScreen(phone, 'count-review-warnings');
  await button(phone, 'Recount Tea').click();
  await checkScreen(phone, 'count-recount-sheet');
  await button(phone, 'Save').click();
  await expect(phone.getByRole('group', { name: 'Tea' })).toContainText('Expected 9 · Counted 9');
  await button(phone, 'Apply count').click();

  await expect(mentioned(phone, '1 product needs counting again')).toBeVisible();
  await checkScreen(phone, 'count-stale');
  await field(phone, 'Count of Jam').fill('5');
  await button(phone, 'Review').click();
  await expect(phone.getByRole('group', { name: 'Jam' })).toContainText('Expected 9 · Counted 5');
  await button(phone, 'Apply count').click();
  await expectRow(phone, 'Jam', [5, 0, 5]);
  await expectRow(phone, 'Tea', [9, 0, 9]);
});

test('a count whose reply is lost is finished after a restart, and applied once', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const tea = await market.product(vendor, { name: 'Tea', stock: 10 });
  const phone = await openAs(vendor, '/sell/stock/count');
  await button(phone, 'Start counting').click();
  await field(phone, 'Count of Tea').fill('7');
  await button(phone, 'Review').click();
  await expect(button(phone, 'Apply count')).toBeEnabled();
  const stopLosing = await loseReplies(phone, '/stock-counts');
  await button(phone, 'Apply count').click();
  await expect(mentioned(phone, 'Finish applying the count')).toBeVisible();
  await stopLosing();

  await phone.goto('/sell/stock/count');
  await button(phone, 'Continue').click();
  await button(phone, 'Apply count').click();
  await expectRow(phone, 'Tea', [7, 0, 7]);
  expect(await ledgerOf(vendor, tea)).toEqual(['opening 10', 'count -3']);
});

test('a sheet of several pages is all on the phone', async ({ market, openAs }) => {
  const vendor = await market.vendor();
  await market.sql(bulkProductsSql(vendor, 2100));
  const phone = await openAs(vendor, '/sell/stock/count');
  await button(phone, 'Start counting').click();
  await expect(mentioned(phone, '0 of 2,100 counted')).toBeVisible();
  await phone.context().setOffline(true);
  await scan(phone, 'w02100');
  await expect(field(phone, 'Count of Item 02100')).toHaveValue('1');
});
