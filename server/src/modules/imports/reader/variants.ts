import type { ImportField } from '@marketplace/contract';
import { fold } from '@marketplace/contract/matching';
import type { Layout } from './columns';
import { type Cell, cellText, isFilled, type Line } from './grid';
import { variantHeaders } from './headers';

/** A line that stands alone: a variant has its product's name and details filled in. */
export interface FlatLine extends Line {
  /** The values that tell it from its product's other variants. */
  options: string[];
  /** Why it is not a product. */
  reason?: string;
}

const SHARED_FIELDS: ImportField[] = ['description', 'categoryId', 'tags'];
const NOT_GOODS: Record<string, string> = {
  variable: 'A parent row: its variations are the products',
  grouped: 'A group of other products',
  external: 'Sold on another site',
  virtual: 'A virtual product has nothing to deliver',
};

function textAt({ cells }: Line, index: number | undefined): string {
  return index === undefined ? '' : cellText(cells[index] ?? '');
}

/** For a cell that ties rows together, which a hand may have typed a little differently in each. */
function keyAt(line: Line, index: number | undefined): string {
  return index === undefined ? '' : fold(textAt(line, index)).replace(/\.$/, '');
}

function inherit(line: Line, parent: Line | undefined, indexes: (number | undefined)[]): Cell[] {
  if (!parent) return line.cells;
  const cells = [...line.cells];
  for (const index of indexes) {
    if (index !== undefined && !isFilled(cells[index] ?? '')) {
      cells[index] = parent.cells[index] ?? '';
    }
  }
  return cells;
}

/** WooCommerce gives each row a type, and a variation the id or SKU of its parent. */
function flattenByParent(lines: Line[], { columns, find }: Layout): FlatLine[] {
  const [type, id, parentColumn] = ['Type', 'ID', 'Parent'].map((name) => find([name])[0]);
  const attributes = find([1, 2, 3, 4, 5].map((number) => `Attribute ${number} value(s)`));
  const shared = [columns.name, ...SHARED_FIELDS.map((field) => columns[field])];
  const parents = new Map<string, Line>();
  for (const line of lines) {
    parents.set(`id:${parseInt(textAt(line, id))}`, line).set(keyAt(line, columns.sku), line);
  }
  parents.delete('');

  return lines.map((line) => {
    const types = keyAt(line, type).split(/\s*,\s*/);
    const reason = Object.entries(NOT_GOODS).find(([name]) => types.includes(name))?.[1];
    if (!types.includes('variation')) return { ...line, options: [], reason };
    const parent = parents.get(keyAt(line, parentColumn));
    const cells = inherit(line, parent, shared);
    // Its name usually ends in the values already, as in "Hoodie - Red, No".
    const [, ...endings] = textAt({ ...line, cells }, columns.name).split(/ [-–—] /);
    const named = `, ${endings.join(', ')}, `;
    const values = attributes.map((index) => textAt(line, index));
    const options = values.filter((value) => value && !named.includes(`, ${value}, `));
    return { row: line.row, cells, options, reason };
  });
}

/** Shopify and Loyverse repeat a handle, and write the product's details on its first row only. */
function flattenByHandle(lines: Line[], { columns, find }: Layout): FlatLine[] {
  const [handle] = find(variantHeaders.handle);
  const [image] = find(variantHeaders.image);
  const optionColumns = find(variantHeaders.option).filter((index) => index !== columns.name);
  const shared = [...SHARED_FIELDS, 'name', 'active'] as const;
  const sharedColumns = [...shared.map((field) => columns[field]), ...find(['Status'])];
  const ownColumns = [...Object.values(columns), ...optionColumns];
  const parents = new Map<string, Line>();
  const variantCounts = new Map<string, number>();
  const productOf = (line: Line): string =>
    optionColumns.length > 0 ? keyAt(line, handle) || keyAt(line, columns.name) : '';
  for (const line of lines) {
    const key = keyAt(line, handle);
    if (key && textAt(line, columns.name) && !parents.has(key)) parents.set(key, line);
    if (optionColumns.some((index) => textAt(line, index))) {
      variantCounts.set(productOf(line), (variantCounts.get(productOf(line)) ?? 0) + 1);
    }
  }

  return lines.map((line) => {
    const onlyImage = textAt(line, image) && !ownColumns.some((index) => textAt(line, index));
    // "Regular" is Square's word for no variant, but a real one beside "Large".
    const isOnlyVariant = variantCounts.get(productOf(line)) === 1;
    const options = optionColumns
      .map((index) => textAt(line, index))
      .filter((value) => value && !(isOnlyVariant && variantHeaders.noOption.includes(value)));
    return {
      row: line.row,
      cells: inherit(line, parents.get(keyAt(line, handle)), sharedColumns),
      options,
      reason: onlyImage ? 'This row carries only an image' : undefined,
    };
  });
}

export function flatten(lines: Line[], layout: Layout): FlatLine[] {
  return (layout.source === 'woocommerce' ? flattenByParent : flattenByHandle)(lines, layout);
}
