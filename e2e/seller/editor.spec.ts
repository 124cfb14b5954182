import sharp from 'sharp';
import { checkScreen, expect, test } from '../support';
import { expectSaved } from '../support/seller-steps';
import { button, field, mentioned } from '../support/locators';

async function photo(background) {
  const create = { width: 64, height: 64, channels: 3, background } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  return { name: `${background}.png`, mimeType: 'image/png', buffer };
}

async function pickFromLibrary(phone, files) {
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Library').click();
  await (await chooser).setFiles(files);
}

const tile = (phone, name) => phone.getByRole('button', { name: new RegExp(`^${name} \\$`) });

test('the editor marks each mistake, keeps what was typed, and saves every field', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  await market.product(vendor, { name: 'Honey', sku: 'JAR-1' });
  const phone = await openAs(vendor, '/sell/products');
  await button(phone, 'Add product').click();
  await field(phone, 'Stock').fill('1.5');
  await checkScreen(phone, 'editor-new');
  await button(phone, 'Save').click();
  for (const message of [
    'Use at least 2 characters',
    'Choose a category',
    'Enter a price',
    'Enter a whole number',
  ]) {
    await expect(mentioned(phone, message)).toBeVisible();
  }
  await checkScreen(phone, 'editor-errors');

  await button(phone, 'Category: Choose').click();
  await phone.getByRole('radio', { name: 'Bakery' }).click();
  const typed = {
    Name: 'Rye loaf',
    Price: '4,50',
    'Compare-at price': '5',
    Stock: '12',
    'Low-stock alert at': '2',
    Description: 'Dense and dark',
    Tags: 'bread, rye,, bread',
    SKU: 'jar-1',
    Cost: '1.75',
    Barcode: '5012345678900',
  };
  for (const [name, text] of Object.entries(typed)) await field(phone, name).fill(text);
  await phone.getByRole('switch', { name: 'Active' }).click();
  await button(phone, 'Save').click();
  await expect(field(phone, 'SKU')).toHaveAttribute('aria-invalid', 'true');
  await checkScreen(phone, 'editor-taken');
  await field(phone, 'SKU').fill('RYE-1');
  await button(phone, 'Save').click();

  await expect(tile(phone, 'Rye loaf')).toBeVisible();
  const { items } = await vendor.call('GET /vendor/products', { query: { code: 'RYE-1' } });
  expect(items).toMatchObject([
    {
      categoryId: 'bakery',
      price: 450,
      compareAt: 500,
      stock: 12,
      lowStockThreshold: 2,
      description: 'Dense and dark',
      tags: ['bread', 'rye'],
      cost: 175,
      barcode: '5012345678900',
      active: false,
    },
  ]);
  await checkScreen(phone, 'products');
  await phone.getByRole('radio', { name: 'Inactive' }).click();
  await expect(tile(phone, 'Honey')).toBeHidden();
  await expect(tile(phone, 'Rye loaf')).toBeVisible();
  await phone.getByRole('searchbox').fill('honey');
  await expect(mentioned(phone, 'No products found')).toBeVisible();
});

test('the editor asks before edits are lost, and its stock field adjusts', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const honey = await market.product(vendor, { name: 'Honey', stock: 10 });
  const phone = await openAs(vendor, '/sell/products');
  await tile(phone, 'Honey').click();
  await field(phone, 'Name').fill('Heather honey');
  await button(phone, 'Adjust stock, 10 for sale').click();
  await button(phone.getByRole('dialog'), 'Save').click();
  await expectSaved(vendor, honey, [11, 0, 11]);
  await vendor.call('PATCH /vendor/products/:id', {
    params: { id: honey.id },
    body: { price: 1200 },
  });
  await expect(field(phone, 'Price')).toHaveValue('12.00');

  await button(phone, 'Cancel').click();
  await button(phone, 'Keep editing').click();
  await expect(field(phone, 'Name')).toHaveValue('Heather honey');
  await button(phone, 'Back').click();
  await button(phone, 'Discard').click();
  await expect(tile(phone, 'Honey')).toContainText('11 for sale');
});

test('an archived product leaves the list and can be brought back', async ({ market, openAs }) => {
  const vendor = await market.vendor();
  await market.product(vendor, { name: 'Honey' });
  const phone = await openAs(vendor, '/sell/products');
  await tile(phone, 'Honey').click();
  await button(phone, 'Archive product').click();
  await button(phone, 'Archive').click();
  await expect(mentioned(phone, 'Add your first product')).toBeVisible();
  await phone.getByRole('radio', { name: 'Archived' }).click();
  await tile(phone, 'Honey').click();
  await expect(button(phone, 'Bring back')).toBeVisible();
  await checkScreen(phone, 'editor-archived');
  await button(phone, 'Bring back').click();
  await expect(mentioned(phone, 'Honey is back')).toBeVisible();
  await button(phone, 'Back').click();
  await phone.getByRole('radio', { name: 'All' }).click();
  await expect(tile(phone, 'Honey')).toBeVisible();
});

test('photos: six at most, bad files refused, a failed one sent again, any one the cover', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const { id } = await market.product(vendor, { name: 'Honey' });
  const phone = await openAs(vendor, `/sell/product/${id}`);
  const png = await photo('gold');

  await pickFromLibrary(phone, {
    ...png,
    buffer: Buffer.concat([png.buffer, Buffer.alloc(5 * 2 ** 20)]),
  });
  await expect(mentioned(phone, 'A photo can be at most 5 MB')).toBeVisible();
  await pickFromLibrary(phone, { ...png, buffer: Buffer.from('not a picture') });
  await expect(phone.getByRole('alert')).not.toContainText('5 MB');
  await expect(mentioned(phone, '0 of 6')).toBeVisible();

  await phone.route('**/photos', (route) => route.abort(), { times: 1 });
  await pickFromLibrary(phone, png);
  await button(phone, 'Send the photo again').click();
  await expect(button(phone, 'Make photo 1 the cover')).toBeVisible();
  const uploaded = [];
  phone.on('response', async (response) => {
    if (response.url().endsWith('/photos')) uploaded.push((await response.json()).url);
  });
  await pickFromLibrary(
    phone,
    await Promise.all(['red', 'green', 'blue', 'teal', 'pink', 'gray'].map(photo)),
  );
  await expect(button(phone, 'Make photo 6 the cover')).toBeVisible();
  await expect(button(phone, 'Library')).toBeDisabled();
  await checkScreen(phone, 'editor-photos');

  await button(phone, 'Remove photo 1').click();
  await button(phone, 'Make photo 3 the cover').click();
  await button(phone, 'Save').click();
  await expect(tile(phone, 'Honey')).toBeVisible();
  const [red, green, blue, teal, pink] = uploaded;
  const saved = await vendor.call('GET /vendor/products/:id', { params: { id } });
  expect(saved.photos).toEqual([blue, red, green, teal, pink]);
});

test('editing after a save whose reply was lost adds no second product', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const phone = await openAs(vendor, '/sell/product/new');
  await field(phone, 'Name').fill('Plum jam');
  await button(phone, 'Category: Choose').click();
  await phone.getByRole('radio', { name: 'Groceries' }).click();
  await field(phone, 'Price').fill('5');
  await field(phone, 'Stock').fill('3');
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await phone.route('**/vendor/products', loseReply, { times: 1 });
  const lost = phone.waitForEvent('requestfailed');
  await button(phone, 'Save').click();
  await lost;

  await field(phone, 'Price').fill('6');
  await button(phone, 'Save').click();
  await expect(mentioned(phone, 'An earlier try at this was already saved')).toBeVisible();
  expect((await vendor.call('GET /vendor/products')).items).toMatchObject([{ price: 500 }]);
});
