import type { ImportOptions } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { unzipSync, type Unzipped, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { invalidField, Refusal } from '../../../platform/errors';
import { findHeader } from './columns';
import { type Cell, type Grid, isFilled, type Line, notASpreadsheet } from './grid';

/** A part is never unpacked beyond the size that it declares, so the sum of those is the cap. */
function unpack(bytes: Buffer): Unzipped {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize, size }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += Math.max(originalSize, size);
      if (total <= limits.importUnpackedBytes) return true;
      const most = limits.importUnpackedBytes / 1024 ** 2;
      throw new Refusal('too_large', `This file unpacks to more than ${most} MB. Save it as CSV`);
    },
  });
}

const textOf = (part?: Uint8Array): string => new TextDecoder().decode(part);
const attribute = (tag: string, name: string): string =>
  new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

/** For each cell style, the width to which a format such as 00000 pads a number, or 0. */
function paddedWidths(styles: string): number[] {
  const formats = new Map(
    (styles.match(/<numFmt\s[^<>]*>/g) ?? []).map((tag) => [
      attribute(tag, 'numFmtId'),
      /^0{2,30}$/.exec(attribute(tag, 'formatCode'))?.[0].length,
    ]),
  );
  const cellStyles = styles.slice(styles.indexOf('<cellXfs'), styles.indexOf('</cellXfs>'));
  const tags = cellStyles.match(/<xf\b[^<>]*>/g) ?? [];
  return tags.map((tag) => formats.get(attribute(tag, 'numFmtId')) ?? 0);
}

/**
 * The library reads #N/A as blank, and a code shown as 00123 as 123. Both become text cells here,
 * so that they are read as the seller sees them.
 */
function keepAsShown(sheet: string, widths: number[]): string {
  const withErrors = sheet.replace(/(<c\s[^<>]*\bt=)"e"/g, '$1"str"');
  if (!widths.some(Boolean)) return withErrors;
  return withErrors.replace(/(<c\s[^<>]*>)<v>(\d+)<\/v>/g, (cell, tag: string, digits: string) => {
    const width = widths[Number(attribute(tag, 's'))] ?? 0;
    if (digits.length >= width || !['', 'n'].includes(attribute(tag, 't'))) return cell;
    return `<c r="${attribute(tag, 'r')}" t="str"><v>${digits.padStart(width, '0')}</v>`;
  });
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#NUM!' : value;
  return String(value ?? '');
}

async function readSheets(bytes: Buffer): Promise<{ name: string; lines: Line[] }[]> {
  const parts = unpack(bytes);
  const widths = paddedWidths(textOf(parts['xl/styles.xml']));
  for (const [name, part] of Object.entries(parts)) {
    if (/^xl\/worksheets\/[^/]+$/.test(name)) {
      parts[name] = Buffer.from(keepAsShown(textOf(part), widths));
    }
  }
  const workbook = await readWorkbook(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
  return workbook.map(({ sheet, data = [] }) => ({
    name: sheet,
    lines: data
      .map((values, index) => ({ row: index + 1, cells: values.map(toCell) }))
      .filter((line) => line.cells.some(isFilled)),
  }));
}

export async function readXlsx(bytes: Buffer, options: ImportOptions): Promise<Grid> {
  const all = await readSheets(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : notASpreadsheet();
  });
  const sheets = all.filter(({ lines }) => lines.length > 0);
  const names = sheets.map(({ name }) => name);
  const scores = sheets.map(({ lines }) =>
    lines.length > 1 ? findHeader(lines, options.columns ?? {}).known : -1,
  );
  const at = options.sheet ? names.indexOf(options.sheet) : scores.indexOf(Math.max(...scores));
  if (options.sheet && at < 0) throw invalidField('sheet', 'The file has no such sheet');
  const lines = sheets[at]?.lines ?? [];
  return { lines, sheets: names, sheet: names[at] ?? null, codePage: null };
}
