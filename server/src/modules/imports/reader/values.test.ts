import { describe, expect, it } from 'vitest';
import { lines, read } from '../../../../test/spreadsheets';

/** The value, or the reason for skipping, of each cell in one column. */
async function column(header: string, field: string, cells: string[], currency = 'USD') {
  const file = lines(`Name;${header}`, ...cells.map((cell) => `Tea;${cell}`));
  const { rows } = await read(file, {}, currency);
  return rows.map((row) => row.reason ?? row.values[field as 'price']);
}

describe('money', () => {
  it.each([
    ['19.99', 1999],
    ['1,005', expect.stringContaining('Price "1,005" could be 1005 or have decimals')],
    ['.5', 50],
    ['12,-', 1200],
    ['R$ 1.234,56', 123456],
    ['1,23,456.00', 12345600],
    ['0', 'Price "0" is not more than 0'],
    ['-$5', 'Price "-$5" is not more than 0'],
    ['(5.00)', 'Price "(5.00)" is not more than 0'],
    ['99¢', 'Price "99¢" is not a number'],
    ['50p', 'Price "50p" is not a number'],
    ['2 for 3', 'Price "2 for 3" is not a number'],
    ['3 50', 'Price "3 50" is not a number'],
    ['03.01.2026', 'Price "03.01.2026" is not a number'],
    ['1,000,000.01', 'Price "1,000,000.01" is too large'],
    ['n/a', undefined],
  ])('%s', async (cell, value) => {
    expect(await column('Price', 'price', [cell])).toEqual([value]);
  });

  it('settles the decimal mark for each column', async () => {
    expect(await column('Price', 'price', ['1,200', '3.50'])).toEqual([120000, 350]);
    expect(await column('Price', 'price', ['1,200', '3,50'])).toEqual([120, 350]);
    expect(await column('Price', 'price', ['1.234', '3.50'])).toEqual([
      'Price "1.234" has more than 2 decimals',
      350,
    ]);
    expect(await column('Price', 'price', ['1,200', '3,50', '3.50'])).toEqual([
      expect.stringContaining('could be'),
      350,
      350,
    ]);
  });

  it("follows the currency's decimals", async () => {
    expect(await column('Price', 'price', ['¥1,200', '300円'], 'JPY')).toEqual([1200, 300]);
    expect(await column('Price', 'price', ['1.250', '0.500'], 'KWD')).toEqual([1250, 500]);
  });

  it('warns of another currency, and leaves a column of cents alone', async () => {
    expect((await read('Name,Price\nTea,$1\nJam,£2')).warnings).toEqual([
      'Row 3 has "£". Amounts are taken as USD, and not converted',
    ]);
    expect((await read('Name,Price (cents)\nTea,100')).columns).toEqual({ name: 'Name' });
  });
});

describe('quantities', () => {
  it.each([
    ['', undefined],
    ['0', 0],
    ['12 pcs', 12],
    ['-3', 0],
    ['2.5', 'Qty "2.5" is not a whole number'],
    ['2 kg', 'Qty "2 kg" is not a number'],
    ['1.200', expect.stringContaining('could be 1200')],
    ['1000001', 'Qty "1000001" is too large'],
  ])('"%s"', async (cell, value) => {
    expect(await column('Qty', 'onHand', [cell])).toEqual([value]);
  });
});

describe('rows', () => {
  it('notes negative stock and a rounded barcode', async () => {
    const { rows } = await read('Name,Barcode,Qty\nTea,5.01E+12,-2');
    expect(rows[0]?.values).toEqual({ name: 'Tea', onHand: 0 });
    expect(rows[0]?.notes).toEqual([
      'Barcode "5.01E+12" was rounded by a spreadsheet, so it is left out',
      'Qty "-2" is negative, so it becomes 0',
    ]);
  });

  it.each([
    '5012345678900.0',
    '5,012,345,678,900',
    '5.012.345.678.900,00',
    '5\u00a0012\u00a0345\u00a0678\u00a0900',
  ])('reads the barcode %s as its digits', async (cell) =>
    expect(await column('Barcode', 'barcode', [cell])).toEqual(['5012345678900']),
  );

  it('keeps a SKU that looks like a formatted number, and says so', async () => {
    const { rows } = await read(lines('SKU;Qty', '10001.0;1', '10,001;1', '10001;1', '1.2.3;1'));
    expect(rows.map(({ values, notes }) => [values.sku, ...notes])).toEqual([
      ['10001.0', 'SKU "10001.0" looks like a formatted number, and is kept as it is written'],
      ['10,001', expect.stringContaining('formatted number')],
      ['10001'],
      ['1.2.3'],
    ]);
  });

  it('reads flags that were saved as formatted numbers', async () => {
    expect(await column('Published', 'active', ['1.0', '0,00', '−1', '1.5'])).toEqual([
      ...[true, false, false],
      'Published "1.5" is neither yes nor no',
    ]);
  });

  it('knows a total by its first word, but not a product of that name', async () => {
    const file = lines('Token,Name,SKU,Qty', 'X1,Total,17,2', 'X2,,25,3', 'Total,,42,5');
    expect((await read(file)).rows.map((row) => row.reason)).toEqual([
      undefined,
      undefined,
      'This row is a total',
    ]);
  });

  it('skips what is not a product, or has slipped a column', async () => {
    const header = 'Name,Price,Qty';
    const file = lines(header, 'Tea,3,50,4', 'Jam,3,50,', header, 'Total:,9,9', 'T,1,1', 'Oil,1,1');
    expect((await read(file)).rows.map((row) => row.reason)).toEqual([
      expect.stringContaining('It has 4 cells and the header has 3'),
      expect.stringContaining('It has 4 cells'),
      'This row repeats the header',
      'This row is a total',
      'A name needs 2 to 80 characters',
      undefined,
    ]);
  });

  it('turns HTML into plain text, and leaves other text alone', async () => {
    const html = '<h1>Mild</h1><ul><li>Salt &amp, oil</li></ul><script>x()</script><img src=a>';
    const file = lines('Name\tDescription', `Tea\t${html.replace(',', ';')}`, 'Jam\tKids <3 it');
    expect((await read(file)).rows.map((row) => row.values.description)).toEqual([
      'Mild\n\n• Salt & oil',
      'Kids <3 it',
    ]);
  });

  it('puts a name on one line, and says when a description stands in for it', async () => {
    expect(await read('SKU,Description\nT,"Green\u00a0tea\nloose"')).toMatchObject({
      warnings: ['There is no name column, so "Description" is used as the name'],
      rows: [{ values: { name: 'Green tea loose' }, notes: [expect.stringMatching(/joined$/)] }],
    });
  });

  it('lets the seller choose, and clear, any column', async () => {
    const file = 'Was,Wie viel,Price,Price\nTea,4,1,2';
    expect(await read(file)).toMatchObject({
      columns: { price: 'Price' },
      warnings: [
        '"Price" is used, and "Price (column 4)" is not',
        expect.stringMatching(/^No name/),
      ],
    });
    const columns = { name: 'was', onHand: 'Wie viel', cost: 'Price (column 4)', price: null };
    expect((await read(file, { columns })).rows[0]?.values).toEqual({
      name: 'Tea',
      onHand: 4,
      cost: 200,
    });
    await expect(read(file, { columns: { sku: 'Code' } })).rejects.toThrow('no column "Code"');
  });
});
