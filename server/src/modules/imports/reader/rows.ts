import type { ImportValues } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { fold } from '@marketplace/contract/matching';
import { isStorable } from '@marketplace/contract/storable';
import { splitTags } from '../tags';
import { CellReader, type SheetRules } from './cells';
import { ourId } from './columns';
import { cellText, excerpt, isFilled, type Line } from './grid';
import { noWords, reversedActiveHeaders, totalWords } from './headers';
import { type FlatLine, flatten } from './variants';

/** What one row of a file says. A blank cell leaves its value out. */
export interface SheetRow {
  row: number;
  id?: string;
  values: ImportValues;
  /** As it is written in the file. */
  category?: string;
  exportedOnHand?: number;
  notes: string[];
  /** Why it cannot be imported. */
  reason?: string;
}

function readName(cells: CellReader, options: string[]): string | undefined {
  const title = cells.line('name');
  if (!title) return undefined;
  const name = options.length > 0 ? `${title} - ${options.join(' / ')}` : title;
  if (name.length < limits.nameMin || name.length > limits.nameMax || !isStorable(name)) {
    cells.faults.push(`A name needs ${limits.nameMin} to ${limits.nameMax} characters`);
  }
  return name;
}

function readPrices(cells: CellReader, hasSaleColumn: boolean): ImportValues {
  const [regular, sale] = [cells.money('price'), cells.money('salePrice')];
  const given = cells.money('compareAt');
  const price = sale ?? regular;
  // Shopify writes 0.00 for no compare-at price.
  if (given !== undefined) return { price, compareAt: given || null };
  if (!hasSaleColumn || regular === undefined) return { price };
  return { price, compareAt: sale !== undefined && sale < regular ? regular : null };
}

function readDescription(cells: CellReader): string | undefined {
  const text = cells.prose('description');
  if (!text || text.length <= limits.description) return text;
  cells.notes.push(`The description is cut to ${limits.description} characters`);
  return text
    .slice(0, limits.description)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

function readTags(cells: CellReader): string[] | undefined {
  const tags = splitTags(cells.text('tags') ?? '');
  return tags.length > 0 ? tags : undefined;
}

/** The number of cells that most lines have. */
function usualWidth(lines: Line[]): number {
  const counts = new Map<number, number>();
  for (const { cells } of lines) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0] ?? 0;
}

export function readRows(header: Line, body: Line[], rules: SheetRules): SheetRow[] {
  const { columns, find, source } = rules.layout;
  const isReversed = find(reversedActiveHeaders).includes(columns.active ?? -1);
  // Shopify has both Published and Status, and a product is on sale only if both say so.
  const [status] = source === 'shopify' && columns.active !== undefined ? find(['Status']) : [];
  const headerWidth = header.cells.length;
  const width = Math.max(headerWidth, usualWidth(body));

  function readActive(cells: CellReader, line: Line): boolean | undefined {
    const word = status === undefined ? '' : fold(cellText(line.cells[status] ?? ''));
    if (noWords.includes(word)) return false;
    const flag = cells.flag('active');
    return flag === undefined ? undefined : flag !== isReversed;
  }

  function shapeFault({ cells }: Line): string | undefined {
    if (cells.length > width || cells.slice(headerWidth).some(isFilled)) {
      return `It has ${cells.length} cells and the header has ${headerWidth}. Put quotes around a value with a comma in it`;
    }
    const repeats = header.cells.every((cell, index) => cell === (cells[index] ?? ''));
    return repeats ? 'This row repeats the header' : undefined;
  }

  function isTotal({ cells }: Line, { name, sku, barcode }: ImportValues): boolean {
    // With no name, the word may be in a column that is not read, and the codes summed like the rest.
    const label = name ? [name, sku, barcode].join('') : cellText(cells.find(isFilled) ?? '');
    return source !== 'ours' && totalWords.includes(label.toLowerCase().replace(/\s*:$/, ''));
  }

  function readRow(line: FlatLine): SheetRow {
    const cells = new CellReader(rules, line.cells);
    const id = columns.id === undefined ? undefined : ourId(cells.text('id'));
    const values: ImportValues = {
      name: readName(cells, line.options),
      sku: cells.code('sku'),
      barcode: cells.code('barcode'),
      ...readPrices(cells, columns.salePrice !== undefined),
      cost: cells.money('cost'),
      onHand: cells.count('newOnHand') ?? cells.count('onHand'),
      lowStockThreshold: cells.count('lowStockThreshold'),
      active: readActive(cells, line),
      description: readDescription(cells),
      tags: readTags(cells),
    };
    const more = {
      category: cells.text('categoryId'),
      exportedOnHand: cells.count('exportedOnHand'),
    };
    const reason =
      line.reason ??
      shapeFault(line) ??
      (isTotal(line, values) ? 'This row is a total' : cells.faults.join('. '));
    if (!reason) return { row: line.row, id, values, ...more, notes: cells.notes };
    const name = values.name && excerpt(values.name, limits.nameMax);
    return { row: line.row, values: { name, sku: values.sku }, notes: [], reason };
  }

  return flatten(body, rules.layout).map(readRow);
}
