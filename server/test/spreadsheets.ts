import { type ColumnChoices, importOptions, type ImportPreview } from '@marketplace/contract';
import type { Vendor } from '../../test-support/fixtures';
import { readSheet, type Sheet } from '../src/modules/imports/reader/read-sheet';

type File = string | Buffer;
interface Choices {
  columns?: ColumnChoices;
  categoryId?: string;
  sheet?: string;
  codePage?: 'cp1250' | 'cp1251';
}

const queryOf = ({
  columns,
  ...rest
}: Choices): Omit<Choices, 'columns'> & { columns?: string } => ({
  ...rest,
  columns: columns && JSON.stringify(columns),
});

/** What the reader makes of a file, with no server. */
export function read(file: File, choices: Choices = {}, currency = 'USD'): Promise<Sheet> {
  const options = importOptions.parse(queryOf(choices));
  return readSheet({ bytes: Buffer.from(file), options, currency });
}

/** A route's input with a file as its body. */
export function upload(file: File, choices: Choices = {}): { query: ReturnType<typeof queryOf> } {
  const input = { query: queryOf(choices), body: Buffer.from(file) };
  return input;
}

export function preview(vendor: Vendor, file: File, choices?: Choices): Promise<ImportPreview> {
  return vendor.call('POST /imports', upload(file, choices));
}

export const lines = (...rows: string[]): string => `${rows.join('\n')}\n`;
