import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { checkScreen, expect, test } from './support';

async function chooseFile(phone: Page, name: string, buffer: Buffer) {
  const chooser = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: /Choose a file/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

const press = (phone: Page, name: string | RegExp) => phone.getByRole('button', { name }).click();

test('a vendor fixes a column and imports, and a customer finds the product', async ({
  market,
  openAs,
}) => {
  const vendor = await market.vendor();
  const name = `Crème brûlée ${vendor.id.slice(-6)}`;
  const tea = await market.product(vendor, { name: 'Assam tea', sku: 'T-1', price: 400 });
  const rows = [
    'Stock list for March',
    'Item;SKU;We charge;Qty',
    `${name};007;3,50;3`,
    'Assam tea, loose leaf, in the large tin with the hinged lid and the scoop;T-1;4,25;20',
    'Plum jam;J-1;2,00;-2',
    'Gouda;G-1;9,00;1,5',
  ];
  const file = Buffer.from(rows.join('\r\n'), 'latin1');
  const phone = await openAs(vendor, '/sell/import');
  await expect(phone.getByText('Import products')).toBeVisible();
  await checkScreen(phone, 'import-start');

  await chooseFile(phone, 'march.csv', file);
  await press(phone, /^Price column: Not imported/);
  await checkScreen(phone, 'import-choose-column');
  await phone.getByRole('radio', { name: /We charge/ }).click();
  await press(phone, /Default category/);
  await phone.getByRole('radio', { name: 'Bakery' }).click();
  await checkScreen(phone, 'import-columns');

  await press(phone, 'Show the preview');
  await expect(phone.getByRole('radio', { name: 'New: 2' })).toBeVisible();
  await expect(phone.getByText('→ $4.25')).toBeVisible();
  await checkScreen(phone, 'import-preview');
  await phone.getByRole('radio', { name: 'Skipped: 1' }).click();
  await expect(phone.getByText('Qty "1,5" is not a whole number')).toBeVisible();
  await expect(phone.getByText(name)).toBeHidden();

  const lines = [{ productId: tea.id, delta: -1 }];
  await vendor.call('POST /stock-moves', { body: { kind: 'sold_in_shop', lines } });
  await press(phone, 'Import 3 products');
  await expect(phone.getByText('9 on hand; the file says 20')).toBeVisible();
  await checkScreen(phone, 'import-result');
  await press(phone, 'See the stock changes');
  await expect(phone.getByRole('button', { name: /Undo/ })).toBeVisible();

  await phone.goBack();
  await press(phone, 'Import another file');
  await chooseFile(phone, 'march.csv', file);
  await press(phone, 'Show the preview');
  await expect(phone.getByText(/You applied this file on/)).toBeVisible();
  await checkScreen(phone, 'import-applied-before');

  const shopper = await openAs(await market.customer(), '/shop/search');
  await shopper.getByRole('searchbox').fill(`creme ${vendor.id.slice(-6)}`);
  await shopper.getByText(name).click();
  await expect(shopper.getByText('Only 3 left').filter({ visible: true }).last()).toBeVisible();
  await expect(shopper.getByText('$3.50').filter({ visible: true }).last()).toBeVisible();
});

test('a long import shows how many rows are written', async ({ market, openAs }) => {
  const phone = await openAs(await market.vendor(), '/sell/import');
  // The server's messages and its answer are held back, and let through one at a time.
  const reports: (() => void)[] = [];
  const connected = new Promise<void>((resolve) => {
    void phone
      .routeWebSocket(/socket\.io/, (socket) =>
        socket.connectToServer().onMessage((message) => {
          if (String(message).includes('"importing"')) reports.push(() => socket.send(message));
          else socket.send(message);
          if (String(message).startsWith('40')) resolve();
        }),
      )
      .then(() => phone.reload());
  });
  let answer = () => {};
  await phone.route('**/apply', async (route) => {
    const released = new Promise<void>((resolve) => (answer = resolve));
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  await connected;

  const rows = Array.from({ length: 1200 }, (_, index) => `Washer ${index},0.10,no`);
  await chooseFile(phone, 'washers.csv', Buffer.from(['Name,Price,Active', ...rows].join('\n')));
  await press(phone, 'Show the preview');
  await press(phone, 'Import 1,200 products');
  await expect.poll(() => reports.length).toBe(4);
  const bar = phone.getByRole('progressbar', { name: 'Import progress' });
  for (const done of [0, 500]) {
    reports.shift()?.();
    await expect(bar).toHaveAttribute('aria-valuenow', String(done));
    await expect(bar).toHaveText(`${done} of 1,200 rows`);
  }
  await checkScreen(phone, 'import-progress');
  answer();
  await expect(phone.getByText('Import finished')).toBeVisible();
});

test('an export downloads, and importing it changes nothing', async ({ market, openAs }) => {
  const vendor = await market.vendor();
  await market.product(vendor, { name: '=Café' });
  const phone = await openAs(vendor, '/sell/import');
  const save = async (row: RegExp) => {
    const download = phone.waitForEvent('download');
    await press(phone, row);
    return readFile(await (await download).path());
  };
  expect(String(await save(/Stock history/))).toContain('opening');
  expect(String(await save(/Blank template/))).toMatch(/^\ufeffName,SKU,.*Tags\r\n$/);

  await chooseFile(phone, 'products.csv', await save(/Edit prices or stock/));
  await press(phone, 'Show the preview');
  await expect(phone.getByRole('radio', { name: 'Same: 1' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('a wrong file and an outdated preview each say what to do', async ({ market, openAs }) => {
  const vendor = await market.vendor();
  const phone = await openAs(vendor, '/sell/import');
  await chooseFile(phone, 'menu.csv', Buffer.from('%PDF-1.7'));
  await expect(phone.getByRole('alert')).toContainText('Save it as CSV or XLSX');

  await chooseFile(phone, 'tea.csv', Buffer.from('Name,Price\nTea,2'));
  await press(phone, 'Show the preview');
  await market.product(vendor, { name: 'Tea' });
  await press(phone, 'Import 1 product');
  await expect(phone.getByRole('alert')).toContainText('Nothing was imported');
  await press(phone, 'Check the file again');
  await expect(phone.getByRole('radio', { name: 'Changed: 1' })).toBeVisible();
});
