import { limits } from '@marketplace/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Vendor } from '../../../../test-support/fixtures';
import { sharedMarket } from '../../../test/market';
import { lines, preview, upload } from '../../../test/spreadsheets';
import { sweepImports } from './previews';

const market = sharedMarket();
let vendor: Vendor;
beforeEach(async () => void (vendor = await market.vendor()));

const apply = ({ id }: { id: string }) =>
  vendor.call('POST /imports/:id/apply', { params: { id } });
const catalogue = async () => (await vendor.call('GET /vendor/products')).items;
const sell = (productId: string) =>
  vendor.call('POST /stock-moves', {
    body: { kind: 'sold_in_shop', lines: [{ productId, delta: -1 }] },
  });

describe('applying', () => {
  it('writes nothing before, then one batch that can be undone', async () => {
    const tea = await market.product(vendor, { name: 'Tea', sku: 'T', stock: 10, cost: 100 });
    const file = lines(
      'Name,SKU,Price,Qty,Cost,Category',
      'Tea,t,12.00,4,,Nonsense',
      'Jam,J,3,7,,Food > Bakery',
      'Oil,O,5,,,Nonsense',
      'Ale,A,0,1,,',
    );
    const shown = await preview(vendor, file, { categoryId: 'drinks' });
    const counts = { new: 2, changed: 1, unchanged: 0, skipped: 1 };
    expect(shown).toMatchObject({ counts, notedRows: 1, appliedBefore: null });
    expect(shown.warnings).toEqual([
      'The marketplace has no category "Nonsense". Those products go to Drinks',
    ]);
    expect(shown.rows[0]).toMatchObject({ row: 2, productId: tea.id });
    expect([shown.rows[0]?.before, shown.rows[0]?.after]).toEqual([
      { price: 1000, onHand: 10 },
      { price: 1200, onHand: 4 },
    ]);
    expect(await catalogue()).toEqual([tea]);

    const result = await apply(shown);
    expect(result.counts).toEqual(counts);
    expect(await catalogue()).toMatchObject([
      { name: 'Jam', onHand: 7, categoryId: 'bakery' },
      { name: 'Oil', onHand: 0, categoryId: 'drinks' },
      { sku: 'T', price: 1200, onHand: 4, cost: 100, categoryId: 'groceries' },
    ]);

    const again = await preview(vendor, file);
    expect(again.counts).toEqual({ new: 0, changed: 0, unchanged: 3, skipped: 1 });
    expect(again.appliedBefore).not.toBeNull();

    await vendor.call('POST /stock-batches/:id/undo', { params: { id: result.batchId! } });
    expect((await catalogue()).map(({ onHand }) => onHand)).toEqual([0, 0, 10]);
  });

  it('happens once, however often and however soon it is asked for', async () => {
    const file = 'Name,Price,Qty\nTea,1,5';
    const [first, second] = [await preview(vendor, file), await preview(vendor, file)];
    const [one, two] = await Promise.all([apply(first), apply(first)]);
    expect(two).toEqual(one);
    await expect(apply(second)).rejects.toThrow(/409.*Row 2.*Nothing was imported/);
    expect(await catalogue()).toMatchObject([{ onHand: 5, categoryId: 'other' }]);
  });

  it('keeps stock that moved after the preview, and treats the figure as on hand', async () => {
    const tea = await market.product(vendor, { name: 'Tea', sku: 'T' });
    const jam = await market.product(vendor, { name: 'Jam', sku: 'J' });
    const shown = await preview(vendor, 'SKU,Qty\nT,20\nJ,20');
    await sell(tea.id);
    await market.order(await market.customer(), [[jam, 3]]);
    expect(await apply(shown)).toMatchObject({
      counts: { changed: 1, skipped: 1 },
      keptStock: [{ row: 2, productId: tea.id, onHand: 9, inFile: 20 }],
    });
    expect(await catalogue()).toMatchObject([{ onHand: 20, stock: 17 }, { onHand: 9 }]);
  });

  it('records each change of stock as a move, and none for a new price', async () => {
    const jam = await market.product(vendor, { name: 'Jam', sku: 'J' });
    await market.order(await market.customer(), [[jam, 3]]);
    const { batchId } = await apply(await preview(vendor, 'Name,SKU,Price,Qty\nTea,T,1,4\n,J,,1'));
    const shared = { kind: 'import', reason: 'manual', by: 'vendor', batchId };
    expect((await vendor.call('GET /stock-moves', { query: { limit: 2 } })).items).toMatchObject([
      { ...shared, onHandDelta: -9, delta: -7, onHandAfter: 1, committedAfter: 3, stockAfter: 0 },
      { ...shared, onHandDelta: 4, delta: 4, onHandAfter: 4, committedAfter: 0, stockAfter: 4 },
    ]);
    expect((await apply(await preview(vendor, 'SKU,Price\nT,2'))).batchId).toBeNull();
  });

  it('keeps a product findable by its tags when it is renamed, and the other way round', async () => {
    const tea = await market.product(vendor, { name: 'Tea', sku: 'T', tags: ['assam'] });
    const jam = await market.product(vendor, { name: 'Jam', sku: 'J', tags: ['plum'] });
    await apply(await preview(vendor, 'SKU,Name,Tags\nT,Chai,\nJ,,fig'));
    const customer = await market.customer();
    const found = async (q: string) =>
      (await customer.call('GET /products', { query: { q, storeId: vendor.id } })).items;
    expect(await found('chai assam')).toMatchObject([{ id: tea.id }]);
    expect(await found('jam fig')).toMatchObject([{ id: jam.id }]);
    expect([await found('tea'), await found('plum')]).toEqual([[], []]);
  });

  it('writes nothing if its last step fails', async () => {
    const tea = await market.product(vendor, { name: 'Tea' });
    const shown = await preview(vendor, 'Name,Price,Qty\nTea,2,3\nJam,1,4242');
    await market.sql(`create trigger fails before insert on stock_moves for each row
      when (new.on_hand_delta = 4242) execute function refuse('No')`);
    await expect(apply(shown)).rejects.toThrow('409');
    expect(await catalogue()).toEqual([tea]);
    await market.sql('drop trigger fails on stock_moves');
    expect((await apply(shown)).counts).toMatchObject({ new: 1, changed: 1 });
  });
});

describe('matching', () => {
  const outcomes = async (...rows: string[]) =>
    (await preview(vendor, lines('Name,SKU,Barcode,Price', ...rows))).rows.map(
      (row) => row.reason ?? row.productId ?? row.status,
    );

  it('goes by SKU, then barcode, then exact name unless the SKUs differ', async () => {
    const tea = await market.product(vendor, { name: 'Tea', sku: 'T' });
    const jam = await market.product(vendor, { name: 'Jam', barcode: '012345678905' });
    const oil = await market.product(vendor, { name: 'Oil' });
    await market.product(await market.vendor(), { name: 'Ale', sku: 'A' });
    expect(
      await outcomes(
        'Tea,T2,,1',
        'Green tea,t,,1',
        'Plum jam,,12345678905,1',
        'Oil,O1,,1',
        'Oil,O2,,1',
        'Ale,A,,1',
        ',Z,,1',
      ),
    ).toEqual(['new', tea.id, jam.id, oil.id, 'new', 'new', expect.stringMatching(/needs a name/)]);
  });

  it('reports a product that is there twice, or cannot be told', async () => {
    await market.product(vendor, { name: 'Tea', sku: 'T', barcode: '1' });
    await market.product(vendor, { name: 'Tea', sku: 'U' });
    expect(
      await outcomes('Jam,J,5,1', 'Ale,j,,1', 'Oil,,05,1', 'Jam,,,1', 'Tea,,,1', 'Tea,U,1,1'),
    ).toEqual([
      'new',
      'The same SKU is in row 2',
      'The same barcode is in row 2',
      'The same name is in row 2. Give each its own SKU',
      'Several products have this name. Add its SKU',
      'Its barcode belongs to Tea',
    ]);
  });

  it('brings back a deleted product for a full row only', async () => {
    const { id } = await market.product(vendor, { name: 'Tea', sku: 'T' });
    await vendor.call('DELETE /vendor/products/:id', { params: { id } });
    expect(await outcomes(',T,,2')).toEqual(['You deleted Tea. Bring it back first']);
    await apply(await preview(vendor, 'Name,SKU,Price\nTea,T,2'));
    expect(await catalogue()).toMatchObject([{ id, price: 200 }]);
  });
});

describe('a preview', () => {
  it("pages and filters its rows, for its own store's eyes only", async () => {
    const { id } = await preview(vendor, 'Name,Price,Qty\nTea,1,1\nJam,0,1\nOil,1,\nAle,1,1');
    const params = { id };
    const rows = (query: object) => vendor.call('GET /imports/:id/rows', { params, query });
    const first = await rows({ status: 'new', limit: 2 });
    const rest = await rows({ status: 'new', cursor: first.nextCursor });
    expect([...first.items, ...rest.items].map(({ row }) => row)).toEqual([2, 4, 5]);
    expect((await rows({ noted: 'true' })).items).toMatchObject([{ name: 'Oil' }]);

    const stranger = await market.vendor();
    expect((await stranger.attempt('GET /imports/:id/rows', { params })).status).toBe(404);
    expect((await stranger.attempt('POST /imports/:id/apply', { params })).status).toBe(404);
  });

  it('is swept after a day, while the memory of an applied file stays', async () => {
    const file = 'Name,Price\nTea,1';
    const applied = await preview(vendor, file);
    await apply(applied);
    const abandoned = await preview(vendor, file);
    await market.sql(`update imports set created_at = now() - interval '25 hours'`);
    await sweepImports(market.context.db);
    expect(await market.sql('select from import_rows')).toEqual([]);
    await expect(apply(abandoned)).rejects.toThrow('404');
    expect((await apply(applied)).counts.new).toBe(1);
  });

  it.each([
    [Buffer.alloc(limits.importBytes + 1, 'a'), {}, 413, /larger than 10 MB/],
    ['', {}, 400, /empty/],
    ['%PDF-1.7', {}, 400, /not a spreadsheet/],
    ['Name,Price\nTea,1', { categoryId: 'toys' }, 400, /Choose a category/],
    ['Name,Price\nTea,1', { columns: { colour: 'Name' } as never }, 400, /The fields are/],
  ])('is refused with a clear message (%#)', async (file, choices, status, message) => {
    expect(await vendor.attempt('POST /imports', upload(file, choices))).toMatchObject({
      status,
      body: { message: expect.stringMatching(message) },
    });
  });
});
