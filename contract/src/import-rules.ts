/** What a spreadsheet's column can hold, in the order that the app lists them. */
export const importFields = [
  'name',
  'sku',
  'barcode',
  'price',
  'salePrice',
  'compareAt',
  'cost',
  'onHand',
  'newOnHand',
  'exportedOnHand',
  'lowStockThreshold',
  'categoryId',
  'active',
  'description',
  'tags',
  'id',
] as const;
export type ImportField = (typeof importFields)[number];

export const importStatuses = ['new', 'changed', 'unchanged', 'skipped'] as const;
export type ImportStatus = (typeof importStatuses)[number];

/** For a CSV that is not Unicode. A few accented letters do not tell these apart. */
export const codePages = [
  'cp1252',
  'cp1250',
  'cp1251',
  'cp1253',
  'cp1254',
  'cp1255',
  'cp1256',
  'cp1257',
  'cp874',
  'cp932',
  'cp949',
  'gb18030',
] as const;
export type CodePage = (typeof codePages)[number];
