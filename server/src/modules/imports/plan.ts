import {
  barcodeKey,
  type ImportRow,
  type ImportValues,
  limits,
  skuKey,
} from '@marketplace/contract';
import type { Db } from '../../platform/database';
import { notFound } from '../../platform/errors';
import type { Categories } from './categories';
import { identityOf } from './identity';
import {
  type KnownProduct,
  type KnownProducts,
  loadDetails,
  loadKnownProducts,
  type ProductDetails,
} from './known-products';
import { type Match, Matcher, textKey } from './matching';
import type { OpenSheet } from './reader/read-apart';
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

/** Why a row that is readable, and plainly this product or a new one, is skipped all the same. */
function obstacle(
  { id, values: { name, price } }: SheetRow,
  product?: KnownProduct,
): string | undefined {
  if (!product) {
    if (name && price) return undefined;
    return `It matches none of your products, and a new one needs ${name ? 'a price' : 'a name'}`;
  }
  // An old export or a list of quantities must not put a deleted product back on sale.
  const staysDeleted = product.archived && (id === product.id || !name || !price);
  return staysDeleted ? `You deleted ${product.name}. Bring it back first` : undefined;
}

function planNew(row: SheetRow, known: KnownProducts, categories: Categories): Outcome {
  const { name, onHand } = row.values;
  const notes = [...row.notes];
  if (onHand === undefined) notes.push('No stock figure, so it starts at 0');
  const [similar] = known.namedLike(name);
  if (similar) {
    notes.push(`Added beside your ${similar.name}${similar.sku ? `, SKU ${similar.sku}` : ''}`);
  }
  const after = Object.assign({}, row.values, {
    compareAt: row.values.compareAt ?? undefined,
    onHand: onHand ?? 0,
    categoryId: categories.place(row.category).id,
  });
  fitTags(after, notes);
  return { status: 'new', after, notes };
}

/** An exported figure that was left alone, or was edited but is out of date, is not written. */
function wantedStock(row: SheetRow, product: ProductDetails, notes: string[]): number | undefined {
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
function wantedCategory(
  row: SheetRow,
  product: ProductDetails,
  all: Categories,
): string | undefined {
  if (!row.category) return undefined;
  return (
    all.find(row.category) ?? (product.categoryId === all.other.id ? all.fallback : undefined)
  )?.id;
}

function planChange(row: SheetRow, product: ProductDetails, categories: Categories): Outcome {
  const notes = [...row.notes];
  const wanted: ImportValues = Object.assign({}, row.values, {
    onHand: wantedStock(row, product, notes),
    categoryId: wantedCategory(row, product, categories),
  });
  if (product.archived) {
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

/** What applying each row would do, a piece at a time. */
export async function* planRows(
  db: Db,
  vendorId: string,
  { identities, pieces }: Omit<OpenSheet, 'facts'>,
  categories: Categories,
): AsyncGenerator<ImportRow[]> {
  const known = await loadKnownProducts(db, vendorId, identities);
  const matcher = new Matcher(known, identities);

  function settle(row: SheetRow): Match {
    if (row.reason) return { reason: row.reason };
    const identity = identityOf(row);
    const { product, reason = obstacle(row, product) } = matcher.match(identity);
    if (!reason) matcher.take(identity, product);
    return { product, reason };
  }

  for await (const rows of pieces) {
    const matches = rows.map((row) => ({ row, ...settle(row) }));
    const details = await loadDetails(
      db,
      matches.flatMap(({ product }) => product?.id ?? []),
    );

    function outcomeOf(row: SheetRow, product?: KnownProduct): Outcome {
      if (!product) return planNew(row, known, categories);
      const current = details.get(product.id);
      if (!current) throw notFound('product');
      return planChange(row, current, categories);
    }

    yield matches.map(({ row, product, reason }) => ({
      row: row.row,
      name: row.values.name ?? product?.name ?? null,
      sku: row.values.sku ?? product?.sku ?? null,
      productId: product?.id ?? null,
      before: {},
      after: {},
      notes: [],
      reason: reason ?? null,
      ...(reason ? { status: 'skipped' } : outcomeOf(row, product)),
    }));
  }
}
