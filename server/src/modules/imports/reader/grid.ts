import type { CodePage } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { Refusal } from '../../../platform/errors';

/** Text is trimmed, and blank is ''. Only an XLSX has numbers and dates. */
export type Cell = string | number | Date;

/** A row with something in it. */
export interface Line {
  row: number;
  cells: Cell[];
}

export interface Grid {
  lines: Line[];
  sheets: string[];
  sheet: string | null;
  codePage: CodePage | null;
}

/** How far down the header may stand, under titles and notes. */
export const HEADER_DEPTH = 30;

export const isFilled = (cell: Cell): boolean => cell !== '';

export function cellText(cell: Cell): string {
  if (typeof cell === 'string') return cell;
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  const text = String(cell);
  // A spreadsheet keeps 15 digits; what follows them is the noise of binary fractions.
  return text.length > 15 ? String(Number(cell.toPrecision(15))) : text;
}

/** Short enough to show, and never cut inside a character. */
export function excerpt(text: string, most = 40): string {
  const letters = [...text.slice(0, most * 2 + 1).replace(/[\s\0]+/g, ' ')];
  const shown = letters.length > most ? `${letters.slice(0, most).join('')}…` : letters.join('');
  return Buffer.from(shown).toString();
}

export function unreadable(message: string): Refusal {
  return new Refusal('unreadable_file', message);
}

export function notASpreadsheet(): Refusal {
  return unreadable('This is not a spreadsheet that can be read. Save it as CSV or XLSX');
}

export function tooManyRows(): Refusal {
  const most = limits.importRows.toLocaleString('en');
  return new Refusal('too_large', `This file has more than ${most} rows. Split it into parts`);
}
