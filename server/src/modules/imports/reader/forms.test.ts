import { randomBytes } from 'node:crypto';
import { limits } from '@marketplace/contract';
import { stringify } from 'csv-stringify/sync';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { lines, read } from '../../../../test/spreadsheets';

const table = [
  ['Name', 'SKU', 'Price', 'Qty'],
  ['Crème brûlée', '00123', '3.50', '12'],
  ['Baker’s 12" pizza, large', 'P-1', '1234.50', '1200'],
];
const expected = [
  { name: 'Crème brûlée', sku: '00123', price: 350, onHand: 12 },
  { name: 'Baker’s 12" pizza, large', sku: 'P-1', price: 123450, onHand: 1200 },
];
const clean = stringify(table);
const withFigures = (a: string, b: string, qty: string, delimiter = ',') =>
  stringify([table[0], table[1]!.with(2, a), table[2]!.with(2, b).with(3, qty)], { delimiter });
const xlsx = (rows: unknown[][]) => writeXlsx(rows as never).toBuffer();

describe('a file as people save it reads like a clean one', () => {
  it.each<[string, string | Buffer]>([
    ['commas', clean],
    ['semicolons', stringify(table, { delimiter: ';' })],
    ['tabs', stringify(table, { delimiter: '\t' })],
    ['every cell quoted', stringify(table, { quoted: true })],
    ['CRLF', clean.replaceAll('\n', '\r\n')],
    ['CR', clean.replaceAll('\n', '\r')],
    ['a byte order mark', `\ufeff${clean}`],
    ['UTF-16', iconv.encode(stringify(table, { delimiter: '\t' }), 'utf16')],
    ['UTF-16 big-endian', iconv.encode(clean, 'utf16be', { addBOM: true })],
    ['Windows-1252', iconv.encode(clean, 'cp1252')],
    ['a sep= line', `sep=;\n${stringify(table, { delimiter: ';' })}`],
    ['a title', `Products\nStock list; March, 2026\n\n${clean}`],
    ['a padded title', `Products,,,\n,,,\n${clean}`],
    ['empty rows', clean.replaceAll('\n', '\n\n,,,\n')],
    ['empty rows to the end of the sheet', `List\n${clean}${',,,\r\n'.repeat(1_000_000)}`],
    ['an empty first column', stringify(table.map((row) => ['', ...row]))],
    ['a delimiter after each product', clean.replace(/(\d)\n/g, '$1,\n')],
    ['untidy headers', clean.replace('Name,SKU,Price,Qty', ' ITEM , sku,Price ($) ,quantity')],
    ['spaces after commas', table.map((row) => stringify([row], { delimiter: ', ' })).join('')],
    ['a bare inch mark', stringify(table, { delimiter: ';', quote: false })],
    ['a code kept as a formula', clean.replace('00123', '="00123"')],
    ['a code kept by an apostrophe', clean.replace('00123', "'00123")],
    ['decimal commas', withFigures('3,50', '1234,5', '1200', ';')],
    ['thousands commas', withFigures('$3.50', '$1,234.50', '1,200')],
    ['thousands points', withFigures('3,50 €', '1.234,50 €', '1.200', ';')],
    ['thousands spaces', withFigures('3,50 USD', '1\u202f234,50 USD', '1\u00a0200')],
    ['thousands apostrophes', withFigures('CHF 3.50', 'CHF 1’234.50', "1'200")],
    ['quantities with decimals', withFigures('3.5', '1234.500', '1200.00')],
  ])('%s', async (_form, file) => {
    expect((await read(file)).rows.map((row) => row.values)).toEqual(expected);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows } = await read(
      lines('List', '', 'Name,Description', 'Tea,"a\nb"', '', ',', 'Jam,'),
    );
    expect(rows.map(({ row }) => row)).toEqual([4, 7]);
  });

  it.each(['Jalapeño', 'Gruyère', 'Smørrebrød', 'Açaí', 'Tea £3', '½ pint'])(
    'reads %s from a short Windows file, and from late in a long English one',
    async (name) => {
      const short = await read(iconv.encode(`Name,Price\n${name},1\n`, 'cp1252'));
      expect([short.rows[0]?.values.name, short.codePage]).toEqual([name, 'cp1252']);
      const prose = `Tea,${'This is the one that all of the others in the house want '.repeat(80)}\n`;
      const long = await read(`Name,Description\n${prose.repeat(50)}${name},\n`);
      expect([long.rows.at(-1)?.values.name, long.codePage]).toEqual([name, null]);
    },
  );

  it.each([
    ['cp1251', 'Молоко'],
    ['cp1250', 'Żółty ser'],
  ] as const)('reads the chosen code page %s', async (codePage, name) => {
    const { rows } = await read(iconv.encode(`Name,Price\n${name},1\n`, codePage), { codePage });
    expect(rows[0]?.values.name).toBe(name);
  });
});

describe('XLSX', () => {
  it('reads numbers, formats and errors as the seller sees them', async () => {
    const { rows } = await read(
      await xlsx([
        ['Stock list'],
        [],
        ['Name', 'SKU', 'Barcode', 'Price', 'Qty', 'Active'],
        ['Tea', { value: 123, format: '00000' }, 5012345678900, 1.1 * 3, 1200, false],
        ['Jam', 'J', null, 1.234, 1],
        ['Oil', 'O', null, { value: new Date(2026, 0, 3), format: 'dd-mmm' }, 1],
      ]),
    );
    expect(rows).toMatchObject([
      { row: 4, values: { sku: '00123', barcode: '5012345678900', price: 330, active: false } },
      { values: { price: 123 }, notes: ['Price "1.234" is rounded to $1.23'] },
      { reason: expect.stringMatching(/^Price "2026-01-0\d" is not a number$/) },
    ]);
  });

  it('reports a formula that failed', async () => {
    const parts = unzipSync(await xlsx([table[0]!, ['Tea', 'T', 1, 777]]));
    const name = 'xl/worksheets/sheet1.xml';
    const sheet = Buffer.from(parts[name]!).toString();
    parts[name] = Buffer.from(sheet.replace(/<c r="D2".*?777/, '<c r="D2" t="e"><v>#REF!'));
    const { rows } = await read(Buffer.from(zipSync(parts)));
    expect(rows[0]?.reason).toBe('Qty "#REF!" is not a number');
  });

  it('finds the sheet with the products, and reads another when asked', async () => {
    const file = await writeXlsx([
      {
        sheet: 'Notes',
        data: [
          ['Item', 'Remark'],
          ['Keys', 'In the till'],
        ],
      },
      { sheet: 'Stock', data: table },
    ] as never).toBuffer();
    expect(await read(file)).toMatchObject({
      sheet: 'Stock',
      warnings: ['Only the sheet "Stock" is read'],
      rows: expected.map((values) => ({ values })),
    });
    expect((await read(file, { sheet: 'Notes' })).rows[0]?.values.name).toBe('Keys');
  });
});

describe('what cannot be read is refused with its cause', () => {
  const rowsOf = (count: number) => `Name,Price\n${'Tea,1\n'.repeat(count)}`;

  it.each<[string, string | Buffer, RegExp]>([
    ['a PDF', '%PDF-1.7\n1 0 obj', /not a spreadsheet/],
    ['a picture', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), /not a spreadsheet/],
    ['a web page', '<!doctype html>\n<p>a, b</p>\n<p>c, d</p>', /not a spreadsheet/],
    ['JSON', '[{"name": "Tea", "price": 1},\n{"name": "Jam"}]', /not a spreadsheet/],
    ['a letter', 'Dear shop\nThank you', /not a spreadsheet/],
    ['another ZIP', Buffer.from(zipSync({ 'a.txt': Buffer.from('a') })), /not a spreadsheet/],
    ['an old XLS', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old XLS/],
    ['blank lines', '\n\n', /empty/],
    ['a header alone', 'Name,Price\n', /no products/],
    ['an open quote', lines('Name,Price', 'Tea,1', '', '"Jam,2', 'Oil,3'), /^Row 4 opens/],
    ['swallowed rows', lines('Name,Price', '"Jam,2', '"Oil, olive",3'), /^Row 2 opens/],
    ['too many rows', rowsOf(limits.importRows + 1), /more than 20,000 rows/],
    ['too many columns', `Name,Price${',a'.repeat(500)}\nTea,1`, /more than 500 columns/],
  ])('%s', async (_kind, file, message) => {
    await expect(read(file)).rejects.toThrow(message);
  });

  it('an XLSX that says it unpacks beyond the cap', async () => {
    const file = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(200_000) }));
    file.writeUInt32LE(limits.importUnpackedBytes + 1, file.indexOf('PK\x01\x02') + 24);
    await expect(read(file)).rejects.toThrow(/unpacks to more than 100 MB/);
  });

  it('but not a file of exactly the most rows', async () => {
    expect((await read(rowsOf(limits.importRows))).rows).toHaveLength(limits.importRows);
  });
});
