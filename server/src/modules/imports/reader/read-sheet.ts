import type { ImportOptions, ImportPreview } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { formatMoney } from '@marketplace/contract/money';
import { Refusal } from '../../../platform/errors';
import { MONEY_FIELDS, sheetRules } from './cells';
import { findHeader, type Layout, readLayout } from './columns';
import {
  cellText,
  excerpt,
  type Grid,
  isFilled,
  type Line,
  notASpreadsheet,
  tooManyRows,
  unreadable,
} from './grid';
import { currencyIn } from './numbers';
import { readRows, type SheetRow } from './rows';

export interface SheetRequest {
  bytes: Buffer;
  options: ImportOptions;
  currency: string;
}

type FileFacts = 'columns' | 'headers' | 'sheets' | 'sheet' | 'codePage' | 'warnings';
export type Sheet = Pick<ImportPreview, FileFacts> & { rows: SheetRow[] };

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';

async function readGrid({ bytes, options }: SheetRequest): Promise<Grid> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE) {
    throw unreadable('This is an old XLS file, or it has a password. Save it as XLSX or CSV');
  }
  return signature === ZIP
    ? (await import('./xlsx')).readXlsx(bytes, options)
    : (await import('./csv')).readCsv(bytes, options);
}

function currencyWarnings(body: Line[], { columns }: Layout, currency: string): string[] {
  const ours = [currency, formatMoney(0, currency).replace(/[\d.\s]/g, '')];
  for (const { row, cells } of body) {
    for (const field of MONEY_FIELDS) {
      const cell = cells[columns[field] ?? -1];
      const sign = typeof cell === 'string' && /[^\d.,]/.test(cell) ? currencyIn(cell) : undefined;
      if (sign && !ours.some((own) => own.endsWith(sign) || sign.endsWith(own))) {
        return [`Row ${row} has "${sign}". Amounts are taken as ${currency}, and not converted`];
      }
    }
  }
  return [];
}

/** Everything that a file says, before it is compared with the store. */
export async function readSheet(request: SheetRequest): Promise<Sheet> {
  const { options, currency } = request;
  const { lines, ...facts } = await readGrid(request);
  if (lines.some((line) => line.cells.length > limits.importColumns)) {
    throw new Refusal('too_large', `This file has more than ${limits.importColumns} columns`);
  }
  const { at, known } = findHeader(lines, options.columns ?? {});
  const [header, body] = [lines[at], lines.slice(at + 1)];
  if (!header) throw unreadable('This file is empty');
  if (body.length > limits.importRows) throw tooManyRows();
  if (known === 0 && header.cells.length < 2) throw notASpreadsheet();
  if (body.length === 0) throw unreadable('This file has a header and no products under it');

  const layout = readLayout(header, body, options.columns ?? {});
  const warnings = [...layout.warnings, ...currencyWarnings(body, layout, currency)];
  if (facts.sheets.length > 1) warnings.push(`Only the sheet "${facts.sheet}" is read`);
  return {
    ...facts,
    warnings,
    columns: Object.fromEntries(
      Object.entries(layout.columns).map(([field, index]) => [field, layout.headers[index] ?? '']),
    ),
    headers: layout.headers.map((name, index) => {
      const example = body.find(({ cells }) => isFilled(cells[index] ?? ''))?.cells[index];
      return { name, example: excerpt(cellText(example ?? '')) };
    }),
    rows: readRows(header, body, sheetRules(body, layout, currency)),
  };
}
