import { expect, it } from 'vitest';
import { lines, read } from '../../../../test/spreadsheets';

async function products(...rows: string[]) {
  const sheet = await read(lines(...rows));
  return sheet.rows.map(({ values, category, reason }) => reason ?? { ...values, category });
}

it.each([
  'Handle,Title,Body (HTML),Product Category,Type,Published,Status,Option1 Value,Option2 Value,Variant SKU,Variant Barcode,Variant Inventory Qty,Variant Price,Variant Compare At Price,Cost per item,Image Src',
  'URL handle,Title,Description,Product category,Type,Published on online store,Status,Option1 value,Option2 value,SKU,Barcode,Inventory quantity,Price,Compare-at price,Cost per item,Product image URL',
])('reads Shopify: %s', async (header) => {
  const apron = { description: 'Linen', category: 'Fashion', active: false };
  expect(
    await products(
      header,
      "apron,Apron,<p>Linen</p>,Apparel,Fashion,TRUE,draft,Blue,S,A-1,'0123,2,20.00,25.00,8,a.jpg",
      'apron,,,,,,,Red,L,A-2,,0,21.00,0.00,,',
      'apron,,,,,,,,,,,,,,,b.jpg',
      'mug,Mug,,,,true,active,Default Title,,,,1,9,,,',
    ),
  ).toEqual([
    {
      ...{ name: 'Apron - Blue / S', sku: 'A-1', barcode: '0123', ...apron },
      ...{ onHand: 2, price: 2000, compareAt: 2500, cost: 800 },
    },
    { name: 'Apron - Red / L', sku: 'A-2', onHand: 0, price: 2100, compareAt: null, ...apron },
    'This row carries only an image',
    { name: 'Mug', onHand: 1, price: 900, active: true },
  ]);
});

it('reads WooCommerce', async () => {
  const scarf = { description: 'Wool\nWarm', category: 'Clothing > Fashion', active: true };
  expect(
    await products(
      'ID,Type,SKU,"GTIN, UPC, EAN, or ISBN",Name,Published,Description,In stock?,Stock,Low stock amount,Sale price,Regular price,Cost of goods,Categories,Parent,Attribute 1 value(s)',
      '1.0,variable,scarf,,Scarf,1,Wool\\nWarm,1,,,,,,Clothing > Fashion,,"Red, Grey"',
      '2,variation,S-R,,Scarf - Red,1,,1,4,2,18,20,7,,scarf,Red',
      '3,variation,S-G,,Scarf,1,,1,parent,,,20,,,id:1,Grey',
      '4,simple,CAP,123,Cap,-1,,1,,,,5,,,,Red',
      '5,"simple, downloadable, virtual",,,Pattern,1,,1,,,,2,,,,',
      '6,grouped,,,Set,1,,1,,,,,,,,',
      '7,external,,,Flag,1,,1,,,,3,,,,',
    ),
  ).toEqual([
    'A parent row: its variations are the products',
    {
      ...{ name: 'Scarf - Red', sku: 'S-R', onHand: 4, lowStockThreshold: 2, ...scarf },
      ...{ price: 1800, compareAt: 2000, cost: 700 },
    },
    { name: 'Scarf - Grey', sku: 'S-G', price: 2000, compareAt: null, ...scarf },
    { name: 'Cap', sku: 'CAP', barcode: '123', price: 500, compareAt: null, active: false },
    'A virtual product has nothing to deliver',
    'A group of other products',
    'Sold on another site',
  ]);
});

it('reads Square', async () => {
  expect(
    await products(
      'Token,Item Name,Variation Name,SKU,GTIN,Category,Price,Archived,Default Unit Cost,Current Quantity Main St,New Quantity Main St,Stock Alert Count Main St',
      'X1,Scone,Regular,S,42,Bakery,3.00,N,1.10,5,,2',
      'X2,Latte,Regular,,,,4.00,Y,,5,0,',
      'X3,Latte,Large,,,,Variable,N,,,,',
    ),
  ).toEqual([
    {
      ...{ name: 'Scone', sku: 'S', barcode: '42', category: 'Bakery', active: true },
      ...{ price: 300, cost: 110, onHand: 5, lowStockThreshold: 2 },
    },
    { name: 'Latte - Regular', price: 400, onHand: 0, active: false },
    'Price "Variable" is not a number',
  ]);
});

it('reads Loyverse, and says which store it took', async () => {
  const rows = [
    'Handle,SKU,Name,Category,Sold by weight,Option 1 value,Cost,Available for sale [Quay],Price [Quay],In stock [Quay],Low stock [Quay],In stock [Hill]',
    'soap,10001,Soap,Home,N,Rose,1.00,Y,4,10.000,2.000,1.000',
    'soap,10002,,,,Lime,1.00,N,4,3.000,,1.000',
  ];
  const soap = { category: 'Home', cost: 100, price: 400 };
  expect(await products(...rows)).toEqual([
    { name: 'Soap - Rose', sku: '10001', active: true, onHand: 10, lowStockThreshold: 2, ...soap },
    { name: 'Soap - Lime', sku: '10002', active: false, onHand: 3, ...soap },
  ]);
  expect((await read(lines(...rows))).warnings).toEqual([
    '"In stock [Quay]" is used, and "In stock [Hill]" is not',
  ]);
});

it.each(['CAFÉ', 'cafe\u0301', 'ｃａｆé', 'café.'])(
  'ties a variant to its product by %s',
  async (handle) => {
    const shopify = ['Handle,Title,Option1 Value', 'café,Café,Mild', `${handle},,Dark`];
    expect((await products(...shopify)).at(-1)).toEqual({ name: 'Café - Dark' });
    const woo = ['Type,SKU,Name,In stock?,Parent,Attribute 1 value(s)', 'variable,café,Café,1,,'];
    expect((await products(...woo, `Variation,,,1,${handle},Dark`)).at(-1)).toEqual({
      name: 'Café - Dark',
    });
  },
);

it('does not repeat an option that a name has after a long dash', async () => {
  const rows = ['Type,Name,In stock?,Attribute 1 value(s)', 'variation,Scarf – Red,1,Red'];
  expect(await products(...rows)).toEqual([{ name: 'Scarf – Red' }]);
});
