import { limits, newProduct } from '@marketplace/contract';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Vendor } from '../../../../test-support/fixtures';
import { sharedMarket } from '../../../test/market';
import { preview } from '../../../test/spreadsheets';
import { transact } from '../../platform/work';
import { insertProducts } from '../catalog';

const market = sharedMarket();

async function exported(vendor: Vendor, name: 'products' | 'stock-moves' | 'template') {
  return String(await vendor.call(`GET /exports/${name}.csv`));
}

const AWKWARD = [
  ...`= + - @ ' " , ; \\ 0 007 1 5.01E+12 3/4 <b> </p> &amp; #N/A n/a Total ="1" \\n é`.split(' '),
  ...['\n', '\r', '\r\n', '\t', ' ', '\u00a0', '\ufeff', 'e\u0301', '＝', '\x01', '\x1b', '🍎'],
];
const anyText = (most: number) =>
  fc
    .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 3 })), {
      maxLength: 5,
    })
    .map((parts) => parts.join('').slice(0, most));
const anyAmount = fc.integer({ min: 1, max: limits.price });
const anyProduct = fc
  .record({
    name: anyText(limits.nameMax),
    description: anyText(limits.description),
    sku: anyText(limits.productCode),
    barcode: anyText(limits.productCode),
    tags: fc.array(anyText(limits.tag), { maxLength: 2 }),
    price: anyAmount,
    compareAt: fc.option(anyAmount),
    cost: fc.option(anyAmount),
    active: fc.boolean(),
    categoryId: fc.constantFrom('produce', 'health', 'other'),
  })
  .map((product) => newProduct.safeParse({ ...product, stock: 0 }).data)
  .filter((product) => product !== undefined);

it('changes nothing when an export is imported, whatever the text', async () => {
  const vendor = await market.vendor();
  const codes = new Set<string>();
  const unique = (code?: string | null) => {
    const key = code?.toLowerCase().replace(/^0+/, '');
    return key === undefined || codes.has(key) ? null : (codes.add(key), code);
  };
  // More than one page of the export, in one store: each import starts a process.
  const products = fc
    .sample(anyProduct, { seed: 4, numRuns: 2500 })
    .map((product) => ({ ...product, sku: unique(product.sku), barcode: unique(product.barcode) }));
  await transact(market.context, (work) => insertProducts(work, vendor.id, products));

  const file = await exported(vendor, 'products');
  const cells = (parse(file, { bom: true }) as string[][]).flat();
  expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
  const { rows } = await preview(vendor, file);
  expect(rows.filter((row) => row.status !== 'unchanged' || row.notes.length > 0)).toEqual([]);
  expect(rows).toHaveLength(products.length);
});

it('changes stock only for an edited row whose product has not moved since', async () => {
  const vendor = await market.vendor();
  const [ale, , oil] = [
    await market.product(vendor, { name: 'Ale' }),
    await market.product(vendor, { name: 'Jam' }),
    await market.product(vendor, { name: 'Oil' }),
  ];
  const file = (await exported(vendor, 'products')).replace(/^((Jam|Oil).*?),10,5,/gm, '$1,30,5,');
  const lines = [ale, oil].map(({ id }) => ({ productId: id, delta: -2 }));
  await vendor.call('POST /stock-moves', { body: { kind: 'sold_in_shop', lines } });

  expect((await preview(vendor, file)).rows).toMatchObject([
    { status: 'unchanged', notes: [] },
    { status: 'changed', after: { onHand: 30 } },
    {
      status: 'unchanged',
      notes: ['On hand moved from 10 to 8 after the export, so it is not set to 30'],
    },
  ]);
});

it("exports one store's history as Excel opens it", async () => {
  const vendor = await market.vendor();
  await market.product(await market.vendor());
  const { id } = await market.product(vendor, { name: '=Tea', sku: '007' });
  const body = {
    kind: 'damaged' as const,
    note: '@dropped',
    lines: [{ productId: id, delta: -2 }],
  };
  await vendor.call('POST /stock-moves', { body });

  const file = await exported(vendor, 'stock-moves');
  expect(file).toMatch(/^\ufeffTime,.*\r\n/);
  expect(parse(file, { bom: true, columns: true })).toMatchObject([
    {
      ...{ Product: "'=Tea", SKU: "'007", Kind: 'damaged', Note: "'@dropped" },
      ...{ 'On hand change': '-2', 'On hand after': '8' },
      Time: expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/),
    },
    { Kind: 'opening' },
  ]);
});

it('recognises every column of the template', async () => {
  const vendor = await market.vendor();
  const { columns, headers } = await preview(vendor, `${await exported(vendor, 'template')}Tea`);
  expect(Object.values(columns).sort()).toEqual(headers.map(({ name }) => name).sort());
});
