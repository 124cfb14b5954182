import {
  barcodeKey,
  type ImportCounts,
  type ImportRow,
  type ImportValues,
  limits,
  skuKey,
} from '@marketplace/contract';
import type { Categories } from './categories';
import type { KnownProduct, KnownProducts } from './known-products';
import { Matcher, textKey } from './matching';
import { inPieces } from './pieces';
import type { SheetRow } from './reader/rows';
import { joinTags, splitTags } from './tags';

type Field = keyof ImportValues;
type Outcome = Pick<ImportRow, 'status'> & Partial<ImportRow>;

function comparable(field: Field, value: ImportValues[Field]): unknown {
  if (Array.isArray(value)) return textKey(joinTags(splitTags(joinTags(value))));
  if (typeof value !== 'string') return value;
  if (field === 'sku') return skuKey(value);
  return field === 'barcode' ? barcodeKey(value) : textKey(value);
}

function fitTags(after: ImportValues, notes: string[]): void {
  const fitting = after.tags?.filter((tag) => tag.length <= limits.tag).slice(0, limits.tags);
  if (fitting?.length === after.tags?.length) return;
  notes.push(`Only ${limits.tags} tags of up to ${limits.tag} characters are kept`);
  after.tags = fitting;
}

function planNew(row: SheetRow, known: KnownProducts, categories: Categories): Outcome {
  const { name, price, onHand } = row.values;
  if (!name || !price) {
    const missing = name ? 'a price' : 'a name';
    const reason = `It matches none of your products, and a new one needs ${missing}`;
    return { status: 'skipped', reason };
  }
  const notes = [...row.notes];
  if (onHand === undefined) notes.push('No stock figure, so it starts at 0');
  const category = row.category ? categories.find(row.category) : undefined;
  const [similar] = known.namedLike(name);
  if (similar) {
    notes.push(`Added beside your ${similar.name}${similar.sku ? `, SKU ${similar.sku}` : ''}`);
  }
  const after = {
    ...row.values,
    compareAt: row.values.compareAt ?? undefined,
    onHand: onHand ?? 0,
    categoryId: (category ?? categories.fallback).id,
  };
  fitTags(after, notes);
  return { status: 'new', after, notes };
}

/** An exported figure that was left alone, or was edited but is out of date, is not written. */
function wantedStock(row: SheetRow, product: KnownProduct, notes: string[]): number | undefined {
  const { onHand } = row.values;
  const exported = row.exportedOnHand;
  if (exported === undefined || onHand === undefined || onHand === product.onHand) return onHand;
  if (onHand === exported) return undefined;
  if (product.onHand === exported) return onHand;
  notes.push(
    `On hand moved from ${exported} to ${product.onHand} after the export, so it is not set to ${onHand}`,
  );
  return undefined;
}

/** An unknown category never undoes the seller's sorting: it moves only what is still in Other. */
function wantedCategory(row: SheetRow, product: KnownProduct, all: Categories): string | undefined {
  if (!row.category) return undefined;
  return (
    all.find(row.category) ?? (product.categoryId === all.other.id ? all.fallback : undefined)
  )?.id;
}

function planChange(row: SheetRow, product: KnownProduct, categories: Categories): Outcome {
  const notes = [...row.notes];
  const wanted: ImportValues = {
    ...row.values,
    onHand: wantedStock(row, product, notes),
    categoryId: wantedCategory(row, product, categories),
  };
  if (product.archived) {
    // An old export or a list of quantities must not put a deleted product back on sale.
    if (row.id === product.id || !wanted.name || !wanted.price) {
      return { status: 'skipped', reason: `You deleted ${product.name}. Bring it back first` };
    }
    wanted.archived = false;
    notes.push('You had deleted this product. Importing it brings it back');
  }
  const differs = (field: Field): boolean =>
    wanted[field] !== undefined &&
    wanted[field] !== product[field] &&
    comparable(field, wanted[field]) !== comparable(field, product[field]);
  if (differs('tags')) fitTags(wanted, notes);
  const changed = (Object.keys(wanted) as Field[]).filter(differs);
  const pick = (values: ImportValues): ImportValues =>
    Object.fromEntries(changed.map((field) => [field, values[field]]));
  const status = changed.length > 0 ? 'changed' : 'unchanged';
  return { status, before: pick(product), after: pick(wanted), notes };
}

/** What applying each row would do. */
export async function planRows(
  rows: SheetRow[],
  known: KnownProducts,
  categories: Categories,
): Promise<ImportRow[]> {
  const matcher = new Matcher(
    known,
    rows.filter((row) => !row.reason),
  );
  const planned: ImportRow[] = [];
  for await (const piece of inPieces(rows)) {
    for (const row of piece) {
      const { product, reason } = row.reason ? { reason: row.reason } : matcher.match(row);
      let outcome: Outcome = { status: 'skipped', reason };
      if (!reason) {
        outcome = product ? planChange(row, product, categories) : planNew(row, known, categories);
      }
      if (outcome.status !== 'skipped') matcher.take(row, product);
      planned.push({
        row: row.row,
        name: row.values.name ?? product?.name ?? null,
        sku: row.values.sku ?? product?.sku ?? null,
        productId: product?.id ?? null,
        before: {},
        after: {},
        notes: [],
        reason: null,
        ...outcome,
      });
    }
  }
  return planned;
}

export function countRows(rows: Pick<ImportRow, 'status'>[]): ImportCounts {
  const counts = { new: 0, changed: 0, unchanged: 0, skipped: 0 };
  for (const { status } of rows) counts[status] += 1;
  return counts;
}
