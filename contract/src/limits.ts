const MB = 1024 * 1024;

export const limits = {
  pageSize: 20,
  maxPageSize: 100,
  /** A page of settlements ends with the one that brings its orders to this many. */
  settlementPageOrders: 3000,
  bodyBytes: MB,
  socketMessageBytes: 4096,

  nameMin: 2,
  nameMax: 80,
  passwordMin: 10,
  passwordMax: 200,
  note: 500,
  description: 5000,
  searchText: 100,
  tags: 20,
  tag: 40,
  productCode: 64,
  addresses: 20,

  /** In minor units. */
  price: 100_000_000,
  cartLines: 50,
  lineQty: 99,
  /** Customers see "Only N left" from here down, whatever the product's own threshold. */
  fewLeft: 5,

  batchLines: 2000,
  quantity: 1_000_000,
  onHand: 1_000_000_000,

  photos: 6,
  photoBytes: 5 * MB,
  photoPixels: 50_000_000,

  importRows: 20_000,
  importBytes: 10 * MB,
  importUnpackedBytes: 100 * MB,
  importColumns: 500,
  importPreviewHours: 24,

  signInCodeLength: 6,
  handoverCodeLength: 4,
  handoverAttempts: 5,
  positionIntervalSeconds: 15,
  retryKeyDays: 7,
} as const;
