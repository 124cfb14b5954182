import { checkScreen, expect, test } from '../support';
import { expectRow, expectSaved, ledgerOf, scan, stockRow } from '../support/seller-steps';
import { button, field, mentioned } from '../support/locators';

test("a shop's week: every figure on the screen is the figure on the shelf", async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor({ storeName: 'Corner Dairy' });
  const customer = await market.customer({ name: 'Ines Duarte' });
  const partner = await market.partner();
  const milk = await market.product(vendor, {
    name: 'Milk',
    price: 250,
    stock: 4,
    sku: 'MLK-1',
    barcode: '012345678905',
  });
  const eggs = await market.product(vendor, { name: 'Eggs', stock: 6, sku: 'EGG-6' });
  const phone = await openAs(vendor, '/sell');
  const sheet = phone.getByRole('dialog');
  const back = () => button(phone, 'Back').click();

  await test.step('Monday: a delivery', async () => {
    await button(phone, 'Stock').click();
    await button(phone, 'Receive').click();
    await expect(mentioned(phone, 'What came in?')).toBeVisible();
    await checkScreen(phone, 'receive-empty');
    await scan(phone, '0012345678905');
    await field(phone, 'Quantity of Milk').fill('24');
    await field(phone, 'Cost of Milk').fill('1.10');
    await phone.getByRole('searchbox').fill('egg');
    await phone.getByRole('button', { name: /^Eggs EGG-6/ }).click();
    await field(phone, 'Quantity of Eggs').fill('12');
    await field(phone, 'Reference (optional)').fill('Valley Farms 1182');
    await checkScreen(phone, 'receive');
    await button(phone, 'Save delivery').click();
    await expect(mentioned(phone, 'Received 36 units')).toBeVisible();
    await expectRow(phone, 'Milk', [28, 0, 28]);
    await expectRow(phone, 'Eggs', [18, 0, 18]);
  });

  await test.step('Tuesday: breakage', async () => {
    await stockRow(phone, 'Milk').click();
    await sheet.getByRole('tab', { name: 'Remove' }).click();
    await button(sheet, 'Increase Quantity').click();
    await sheet.getByRole('radio', { name: 'Damaged' }).click();
    await field(sheet, 'Note (optional)').fill('Dropped a crate');
    await expect(sheet.getByRole('group', { name: 'On hand: 28, will be 26' })).toBeVisible();
    await checkScreen(phone, 'adjust');
    await button(sheet, 'Save').click();
    await expectRow(phone, 'Milk', [26, 0, 26]);
  });

  await test.step('Wednesday: sales over the counter, a tap each', async () => {
    for (const left of [25, 24, 23]) {
      await button(phone, 'Sell one Milk').click();
      await expectRow(phone, 'Milk', [left, 0, left]);
      await expectSaved(vendor, milk, [left, 0, left]);
    }
    await checkScreen(phone, 'stock');
  });

  await test.step('Thursday: a mistyped figure, undone', async () => {
    await stockRow(phone, 'Eggs').click();
    await sheet.getByRole('tab', { name: 'Set to' }).click();
    await field(sheet, 'New figure on hand').fill('170');
    await button(sheet, 'Save').click();
    await expectRow(phone, 'Eggs', [170, 0, 170]);
    await button(phone.getByRole('status').filter({ hasText: 'Eggs: 170' }), 'Undo').click();
    await expectRow(phone, 'Eggs', [18, 0, 18]);
  });

  const first = await test.step('Friday: a price change while an order arrives', async () => {
    await stockRow(phone, 'Milk').click();
    await button(sheet, 'History').click();
    await button(phone, 'Edit product').click();
    await field(phone, 'Price').fill('2.75');
    const order = await market.order(customer, [[milk, 3]]);
    await expect(button(phone, 'Adjust stock, 20 for sale')).toBeVisible();
    const patch = phone.waitForRequest((request) => request.method() === 'PATCH');
    await button(phone, 'Save').click();
    expect((await patch).postDataJSON()).toEqual({ price: 275 });
    await expect(phone.getByRole('group', { name: 'For sale: 20' })).toBeVisible();
    await checkScreen(phone, 'product-stock');
    await back();
    await expectRow(phone, 'Milk', [23, 3, 20]);
    return order;
  });

  await test.step('Sunday: a count while an order arrives and another is collected', async () => {
    await button(phone, 'Count').click();
    await expect(button(phone, 'Start counting')).toBeVisible();
    await checkScreen(phone, 'count-start');
    await button(phone, 'Start counting').click();
    await field(phone, 'Count of Milk').fill('21');
    await field(phone, 'Count of Eggs').fill('18');
    await checkScreen(phone, 'count');
    await market.order(customer, [[{ ...milk, price: 275 }, 4]]);
    await market.advance(first, 'out_for_delivery', { customer, vendor, partner });

    await button(phone, 'Review').click();
    const line = phone.getByRole('group', { name: 'Milk' });
    await expect(line).toContainText('Expected 23 · Counted 21');
    await expect(line).toContainText('−$2.20');
    await checkScreen(phone, 'count-review');
    await button(phone, 'Apply count').click();
    await expectRow(phone, 'Milk', [18, 4, 14]);
    await expectRow(phone, 'Eggs', [18, 0, 18]);
  });

  await test.step('the week is all in the history, and the losses add up', async () => {
    expect(await ledgerOf(vendor, eggs)).toEqual([
      'opening 6',
      'received 12',
      'correction 152',
      'undo -152',
      'count 0',
    ]);
    await button(phone, 'History').click();
    await expect(phone.getByRole('button', { name: /Milk Count.*−2/ })).toBeVisible();
    await checkScreen(phone, 'history');
    await back();
    await button(phone, 'Value').click();
    await expect(mentioned(phone, '$19.80')).toBeVisible();
    await expect(mentioned(phone, '1 product has no cost')).toBeVisible();
    await expect(
      phone.getByRole('button', { name: 'Missing at a count 2 units $2.20' }),
    ).toBeVisible();
    await checkScreen(phone, 'value');
    await phone.getByRole('button', { name: 'Damaged 2 units $2.20' }).click();
    await expect(mentioned(phone, 'Dropped a crate')).toBeVisible();
    await expect(mentioned(phone, 'Valley Farms 1182')).toHaveCount(0);
  });
});
