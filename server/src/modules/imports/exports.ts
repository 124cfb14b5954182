import { type Page, toMajorText } from '@marketplace/contract';
import type { Context } from '../../platform/context';
import { listOwnProducts } from '../catalog';
import { listMoves } from '../stock';
import { allCategories } from './categories';
import { PIECE_SIZE } from './pieces';
import { joinTags } from './tags';
import { guardText } from './text-guard';

type Value = string | number | null;

const TEMPLATE_HEADERS = [
  'Name',
  'SKU',
  'Barcode',
  'Price',
  'Compare-at price',
  'Cost',
  'On hand',
  'Low stock threshold',
  'Category',
  'Active',
  'Description',
  'Tags',
];

const MOVE_HEADERS = [
  'Time',
  'Product',
  'SKU',
  'Kind',
  'On hand change',
  'In orders change',
  'For sale change',
  'On hand after',
  'In orders after',
  'For sale after',
  'By',
  'Order',
  'Note',
  'Undone',
  'Batch',
  'Product ID',
];

const text = (value: string | null | undefined): Value => (value ? guardText(value) : null);
const yesOrNo = (flag: boolean): string => (flag ? 'yes' : 'no');

/** CSV as Excel expects it: a byte order mark, so that it reads UTF-8, and CRLF. */
async function* csv(
  headers: string[],
  pages: AsyncIterable<Value[][]> | [],
): AsyncGenerator<string> {
  const { stringify } = await import('csv-stringify/sync');
  // Excel splits at semicolons in many countries, and a formula could start after one.
  const options = { record_delimiter: 'windows', quoted_match: /[\r\n\t;]/ } as const;
  yield stringify([headers], { ...options, bom: true });
  for await (const rows of pages) yield stringify(rows, options);
}

async function* paged<Item>(
  fetchPage: (page: { limit: number; cursor?: string }) => Promise<Page<Item>>,
  toRows: (items: Item[]) => Value[][] | Promise<Value[][]>,
): AsyncGenerator<Value[][]> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await fetchPage({ limit: PIECE_SIZE, cursor });
    if (items.length > 0) yield await toRows(items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

export function templateCsv(): AsyncGenerator<string> {
  return csv(TEMPLATE_HEADERS, []);
}

export async function* productsCsv(context: Context, vendorId: string): AsyncGenerator<string> {
  const { db, settings } = context;
  const categoryNames = new Map((await allCategories(db)).map(({ id, name }) => [id, name]));
  const money = (minor: number | null): Value =>
    minor === null ? null : toMajorText(minor, settings.currency);
  const pages = paged(
    (page) => listOwnProducts(db, vendorId, page),
    (products) =>
      products.map((product) => [
        ...[product.name, product.sku, product.barcode].map(text),
        ...[product.price, product.compareAt, product.cost].map(money),
        product.onHand,
        product.lowStockThreshold,
        text(categoryNames.get(product.categoryId)),
        yesOrNo(product.active),
        text(product.description),
        text(joinTags(product.tags)),
        product.onHand,
        product.id,
      ]),
  );
  yield* csv([...TEMPLATE_HEADERS, 'On hand when exported', 'Product ID'], pages);
}

export function stockMovesCsv({ db, settings }: Context, vendorId: string): AsyncGenerator<string> {
  // Swedish writes 2026-03-01 14:05:00, which spreadsheets read as a time in every country.
  const clock = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'medium',
    timeZone: settings.timeZone,
  });
  const pages = paged(
    (page) => listMoves(db, vendorId, page),
    async (moves) => {
      const products = await db
        .selectFrom('products')
        .select(['id', 'sku'])
        .where((row) => row('id', '=', row.fn.any(row.val(moves.map((move) => move.productId)))))
        .execute();
      const skus = new Map(products.map(({ id, sku }) => [id, sku]));
      return moves.map((move) => [
        clock.format(new Date(move.at)),
        text(move.productName),
        text(skus.get(move.productId)),
        move.kind,
        ...[move.onHandDelta, move.committedDelta, move.delta],
        ...[move.onHandAfter, move.committedAfter, move.stockAfter],
        move.by,
        move.orderNumber,
        text(move.note),
        yesOrNo(move.undone),
        move.batchId,
        move.productId,
      ]);
    },
  );
  return csv(MOVE_HEADERS, pages);
}
