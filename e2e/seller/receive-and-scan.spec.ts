import { checkScreen, expect, test } from '../support';
import { expectRow, expectSaved, ledgerOf, loseReplies, scan } from '../support/seller-steps';
import { button, field, mentioned } from '../support/locators';

test('a delivery survives a restart, and a lost reply cannot add it twice', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const tea = await market.product(vendor, { name: 'Tea', stock: 1, barcode: '5000111' });
  await market.product(vendor, { name: 'Jam', stock: 1, sku: 'JAM-2' });
  const phone = await openAs(vendor, '/sell/stock/receive');
  await scan(phone, '5000111', 'jam-2', '5000111', '5000111');
  await expect(field(phone, 'Quantity of Tea')).toHaveValue('3');
  await field(phone, 'Cost of Jam').fill('two');
  await field(phone, 'Reference (optional)').fill('Note 77');
  await button(phone, 'Save delivery').click();
  await expect(mentioned(phone, 'Check Jam before saving')).toBeVisible();
  await field(phone, 'Cost of Jam').fill('2');

  await phone.goto('/sell/stock');
  await button(phone, 'Receive, in progress').click();
  await expect(field(phone, 'Reference (optional)')).toHaveValue('Note 77');
  const stopLosing = await loseReplies(phone, '/stock-moves');
  await button(phone, 'Save delivery').click();
  await expect(mentioned(phone, 'This may already be saved')).toBeVisible();
  await stopLosing();
  await phone.reload();
  await expect(field(phone, 'Quantity of Tea')).not.toBeEditable();
  await checkScreen(phone, 'receive-unsure');
  await button(phone, 'Save delivery').click();
  await expectRow(phone, 'Tea', [4, 0, 4]);
  expect(await ledgerOf(vendor, tea)).toEqual(['opening 1', 'received 3']);

  await phone.goto('/sell/stock/history');
  await button(phone, 'All changes').click();
  await checkScreen(phone, 'history-filter');
  await phone.getByRole('radio', { name: 'Received' }).click();
  await expect(mentioned(phone, /^Opening stock/)).toHaveCount(0);
  await phone.getByRole('button', { name: /^Jam Received/ }).click();
  await expect(mentioned(phone, /^\+4$/)).toBeVisible();
  await checkScreen(phone, 'batch');
  await button(phone, 'Undo this change').click();
  await button(phone, 'Undo').click();
  await expectSaved(vendor, tea, [1, 0, 1]);
  await expect(button(phone, 'Undo this change')).toBeHidden();
});

test('a scan finds a product, and an unknown code is attached to one', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const tea = await market.product(vendor, { name: 'Tea', stock: 9, barcode: '036000291452' });
  await market.product(vendor, { name: 'Jam', stock: 4 });
  const phone = await openAs(vendor, '/sell/stock/scan');
  await expect(phone.getByRole('searchbox')).toBeFocused();
  await checkScreen(phone, 'scan-empty');
  await scan(phone, '0036000291452');
  await button(phone, 'Sell one Tea').click();
  await expectSaved(vendor, tea, [8, 0, 8]);

  await scan(phone, '4006381333931');
  await expect(mentioned(phone, 'No product has the code 4006381333931')).toBeVisible();
  await checkScreen(phone, 'scan-unknown');
  await phone.getByRole('button', { name: 'Attach to a product' }).click();
  const jam = phone.getByRole('dialog').getByRole('button', { name: /^Jam/ });
  await expect(jam).toBeVisible();
  await checkScreen(phone, 'scan-attach');
  await jam.click();
  await expectRow(phone, 'Jam', [4, 0, 4]);
  await checkScreen(phone, 'scan');

  await phone.goto('/sell/stock');
  await scan(phone, '4006381333931');
  await expect(phone.getByRole('dialog').getByRole('heading', { name: 'Jam' })).toBeVisible();
});

test('unknown codes in a delivery wait in turn, and one becomes a product with its scans', async ({
  market,
  openAs,
}) => {
  const phone = await openAs(await market.vendor(), '/sell/stock/receive');
  await scan(phone, '9300650658615', '9300650658615');
  await expect(mentioned(phone, 'No product has the code 9300650658615')).toBeVisible();
  await scan(phone, '777000777');
  await expect(mentioned(phone, '1 more unknown code follows')).toBeVisible();
  await phone.getByRole('button', { name: 'Create a product' }).click();
  await expect(field(phone, 'Barcode')).toHaveValue('9300650658615');
  await field(phone, 'Name').fill('Yeast spread');
  await button(phone, 'Category: Choose').click();
  await phone.getByRole('radio', { name: 'Groceries' }).click();
  await field(phone, 'Price').fill('6');
  await button(phone, 'Save').click();
  await expect(field(phone, 'Quantity of Yeast spread')).toHaveValue('2');
  await button(phone, 'Skip').click();
  await expect(mentioned(phone, 'No product has the code')).toBeHidden();
});
