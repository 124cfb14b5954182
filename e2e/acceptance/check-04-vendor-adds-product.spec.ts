import { checkScreen, expect, test } from '../support';
import { button, field, mentioned } from '../support/locators';

test('check 4: a product added with price 1500 and stock 3 is found, and shows "Only 3 left"', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const shop = await openAs(vendor, '/sell/products');
  await expect(mentioned(shop, 'Add your first product')).toBeVisible();
  await expect(button(shop, 'Import a spreadsheet')).toBeVisible();
  await checkScreen(shop, 'products-empty');

  await button(shop, 'Add product').click();
  await field(shop, 'Name').fill('Quince marmalade');
  await button(shop, 'Category: Choose').click();
  await shop.getByRole('radio', { name: 'Groceries' }).click();
  await field(shop, 'Price').fill('15.00');
  await field(shop, 'Stock').fill('3');
  await button(shop, 'Save').click();
  await expect(shop.getByRole('button', { name: /Quince marmalade.*3 for sale/ })).toBeVisible();
  const { items } = await vendor.call('GET /vendor/products');
  expect(items).toMatchObject([{ price: 1500, stock: 3 }]);

  const phone = await openAs(await market.customer(), '/shop/search');
  await phone.getByRole('searchbox', { name: 'Search products' }).fill('quince marmalade');
  await phone
    .getByRole('button', { name: /^(?!Add).*Quince marmalade/ })
    .first()
    .click();
  await expect(phone.getByRole('heading', { name: 'Quince marmalade' }).first()).toBeVisible();
  await expect(mentioned(phone, 'Only 3 left')).toBeVisible();
});
