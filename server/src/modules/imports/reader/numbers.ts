import { type Cell, cellText } from './grid';

export type Mark = '.' | ',';

/** A number's digits, kept as text so that money never passes through a binary fraction. */
export interface Digits {
  negative: boolean;
  whole: string;
  fraction: string;
}

const CODES = Intl.supportedValuesOf('currency').join('|');
// The cent sign is left out: 99¢ is not 99.
const SIGN = `(?:(?:[A-Z]{1,2})?(?!¢)\\p{Sc}|${CODES}|(?:kr|Rs|Fr)\\.?|zł|Kč|Ft|lei|円|元|R)`;
const CURRENCY = new RegExp(`^(-?)\\s*${SIGN}|${SIGN}$`, 'u');
const LONGEST_NUMBER = 40;

const PLAIN = /^(\d*)(?:([.,])(\d*))?$/;
// Groups of two are India's: 1,23,456.
const GROUPED = /^([1-9]\d{0,2}(?:([.,' ])\d{2,3})(?:\2\d{2,3})*)(?:(?!\2)([.,])(\d+))?$/;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The currency's sign or code in a cell, if it has one. */
export function currencyIn(cell: Cell): string | undefined {
  return CURRENCY.exec(cellText(cell))?.[0].replace(/[-\s]/g, '');
}

function withoutDecoration(cell: Cell): { negative: boolean; bare: string } {
  const written = cellText(cell);
  // Nearly every cell has none, and a file can have 100,000 of them.
  if (PLAIN.test(written)) return { negative: false, bare: written };
  const text = written
    .slice(0, LONGEST_NUMBER)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/^'/, '')
    .replace(/^\((.*)\)$/, '-$1')
    .replace(CURRENCY, '$1')
    .replace(/(pcs?|pieces?|units?|each|ea)\.?$/i, '')
    .trim()
    .replace(/[.,]--?$/, '');
  return { negative: /^-|-$/.test(text), bare: text.replace(/^[-+]|-$/, '').trim() };
}

const other = (mark: string): Mark => (mark === '.' ? ',' : '.');

function split(bare: string): { whole: string; fraction: string; mark?: Mark } | undefined {
  const plain = PLAIN.exec(bare);
  if (plain) {
    const [, whole = '', mark, fraction = ''] = plain;
    return whole || fraction ? { whole, fraction, mark: mark as Mark | undefined } : undefined;
  }
  const [, groups = '', separator = '', mark, fraction = ''] = GROUPED.exec(bare) ?? [];
  if (!/\D\d{3}$/.test(groups)) return undefined;
  const implied = '.,'.includes(separator) ? other(separator) : undefined;
  return { whole: groups.replace(/\D/g, ''), fraction, mark: (mark as Mark) ?? implied };
}

/** The decimal mark that these cells prove, unless they prove none or both. */
export function provenMark(cells: Cell[]): Mark | undefined {
  const marks = new Set<Mark | undefined>();
  for (const cell of new Set(cells)) {
    if (typeof cell !== 'string' || !/[.,]/.test(cell)) continue;
    const { bare } = withoutDecoration(cell);
    if (!EITHER_WAY.test(bare)) marks.add(split(bare)?.mark);
  }
  marks.delete(undefined);
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** How to read a cell such as 1,200: by the decimal mark, or by what any lone mark must be. */
export type MarkRule = Mark | 'decimal' | 'thousands' | undefined;

export function readDigits(cell: Cell, rule: MarkRule): Digits | 'ambiguous' | undefined {
  if (cell instanceof Date || cellText(cell).length > LONGEST_NUMBER) return undefined;
  const { negative, bare } = withoutDecoration(cell);
  const parts = split(bare);
  if (!parts) return undefined;
  const { whole, fraction, mark } = parts;
  if (typeof cell === 'number' || !EITHER_WAY.test(bare)) return { negative, whole, fraction };
  if (!rule) return 'ambiguous';
  return rule === mark || rule === 'decimal'
    ? { negative, whole, fraction }
    : { negative, whole: whole + fraction, fraction: '' };
}

/** The number in units of 10^-places, rounded half up, and whether nothing was lost. */
export function scale(digits: Digits, places: number): { value: number; exact: boolean } {
  const { negative, whole, fraction } = digits;
  const rest = fraction.slice(places);
  const size = Number(whole + fraction.slice(0, places).padEnd(places, '0')) + Number(rest >= '5');
  return { value: negative && size > 0 ? -size : size, exact: !/[1-9]/.test(rest) };
}
