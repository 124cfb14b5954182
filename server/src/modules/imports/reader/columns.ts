import type { ColumnChoices, ImportField } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { fold } from '@marketplace/contract/matching';
import { invalidField } from '../../../platform/errors';
import { type Cell, cellText, excerpt, HEADER_DEPTH, isFilled, type Line } from './grid';
import { fieldHeaders, sourceHeaders, variantHeaders } from './headers';

export type Source = keyof typeof sourceHeaders | 'ours' | 'other';

export interface Layout {
  /** Unique, so that a seller can choose a column by its header. */
  headers: string[];
  columns: Partial<Record<ImportField, number>>;
  source: Source;
  warnings: string[];
  /** The columns under any of these headers, best first. */
  find(names: string[]): number[];
}

const LONGEST_HEADER = 100;
const OUR_ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export const ourId = (cell?: Cell): string | undefined =>
  typeof cell === 'string' && OUR_ID.test(cell) ? cell.toLowerCase() : undefined;

const keyOf = (header: string): string => fold(header).replace(/[^\p{L}\p{N}?%*]/gu, '');

/** "Price [Main street]" is a price, but "Price (cents)" would be read a hundred times too high. */
function keysOf(header: string): string[] {
  const bare = /cents|pence|minor|value/i.test(header) ? header : header.replace(/[([].*/, '');
  return [keyOf(header), keyOf(bare)].map((key) => key.replaceAll('*', ''));
}

function columnsUnder(nameKeys: string[], headerKeys: string[][]): number[] {
  const found = new Set<number>();
  for (const name of nameKeys) {
    const beginning = name.endsWith('*') ? name.slice(0, -1) : undefined;
    const fits = (key: string): boolean => (beginning ? key.startsWith(beginning) : key === name);
    headerKeys.forEach((own, index) => own.some(fits) && found.add(index));
  }
  return [...found];
}

function headersOf({ cells }: Line): string[] {
  const seen = new Set<string>();
  return cells.slice(0, limits.importColumns).map((cell, index) => {
    let name = excerpt(cellText(cell), LONGEST_HEADER) || `Column ${index + 1}`;
    while (seen.has(name)) name += ` (column ${index + 1})`;
    seen.add(name);
    return name;
  });
}

const filledCount = (line: Line): number => line.cells.filter(isFilled).length;

/** The line that is most like a header, and how many of its cells are known as headers. */
export function findHeader(lines: Line[], choices: ColumnChoices): { at: number; known: number } {
  const names = [...Object.values(fieldHeaders).flat(), ...Object.values(choices)];
  const wanted = names.filter((name): name is string => Boolean(name)).map(keyOf);
  const top = lines.slice(0, HEADER_DEPTH);
  const scores = top.map((line) => columnsUnder(wanted, headersOf(line).map(keysOf)).length);
  const known = Math.max(0, ...scores);
  if (known >= 2) return { at: scores.indexOf(known), known };
  // One known word can be a title or a product, so take the first line as wide as the table.
  const widest = Math.max(...top.map(filledCount));
  const at = top.findIndex((line) => filledCount(line) > widest / 2);
  return { at, known: scores[at] ?? 0 };
}

function chosenColumns(headers: string[], choices: ColumnChoices): Layout['columns'] {
  const columns: Layout['columns'] = {};
  for (const [field, header] of Object.entries(choices) as [ImportField, string | null][]) {
    if (!header) continue;
    const index = headers.includes(header)
      ? headers.indexOf(header)
      : headers.findIndex((own) => fold(own) === fold(header.trim()));
    if (index < 0) throw invalidField('columns', `The file has no column "${excerpt(header)}"`);
    columns[field] = index;
  }
  return columns;
}

/** These replace the value of another field, which must not happen to a column chosen by hand. */
const OVERRIDES: Partial<Record<ImportField, ImportField>> = {
  salePrice: 'price',
  newOnHand: 'onHand',
};

export function readLayout(header: Line, body: Line[], choices: ColumnChoices): Layout {
  const headers = headersOf(header);
  const keys = headers.map(keysOf);
  const find: Layout['find'] = (names) => columnsUnder(names.map(keyOf), keys);
  const sources = Object.keys(sourceHeaders) as (keyof typeof sourceHeaders)[];
  const source = sources.find((name) => find(sourceHeaders[name]).length > 0) ?? 'other';
  const columns = chosenColumns(headers, choices);
  const taken = new Set([...Object.values(columns), ...find(variantHeaders.option)]);
  if (source === 'woocommerce') find(['Type']).forEach((index) => taken.add(index));
  const warnings: string[] = [];

  // Other programs have an ID column too.
  const holdsOurIds = (index: number): boolean =>
    body.some(({ cells }) => ourId(cells[index]) !== undefined);

  for (const [field, names] of Object.entries(fieldHeaders) as [ImportField, string[]][]) {
    const overridden = OVERRIDES[field];
    if (field in choices) continue;
    if (overridden && overridden in choices) {
      if (columns[overridden] !== find(fieldHeaders[overridden])[0]) continue;
    }
    const isFree = (index: number): boolean =>
      !taken.has(index) && (field !== 'id' || holdsOurIds(index));
    const [index, rival] =
      names.map((name) => find([name]).filter(isFree)).find((found) => found.length > 0) ?? [];
    if (index === undefined) continue;
    columns[field] = index;
    taken.add(index);
    if (rival !== undefined) {
      warnings.push(`"${headers[index]}" is used, and "${headers[rival]}" is not`);
    }
  }

  if (columns.name === undefined && columns.sku === undefined) {
    if (columns.barcode === undefined && columns.id === undefined) {
      warnings.push(`No name, SKU or barcode was found among the headers in row ${header.row}`);
    }
  }
  const nameHeader = headers[columns.name ?? -1] ?? '';
  if (!('name' in choices) && /description/i.test(nameHeader)) {
    warnings.push(`There is no name column, so "${nameHeader}" is used as the name`);
  }
  const isOurs = find(fieldHeaders.exportedOnHand).length > 0 || columns.id !== undefined;
  return { headers, columns, source: isOurs ? 'ours' : source, warnings, find };
}
