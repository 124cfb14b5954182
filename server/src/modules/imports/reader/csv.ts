import type { ImportOptions } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { findHeader } from './columns';
import {
  type Grid,
  HEADER_DEPTH,
  isFilled,
  type Line,
  notASpreadsheet,
  tooManyRows,
  unreadable,
} from './grid';

const UNICODE = ['utf-8', 'utf-16-le', 'utf-16-be'];
const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 100_000;

const STRICT: Options = { trim: true };
/** For files typed by hand, with a quote inside a value: 12" pizza. */
const LENIENT: Options = { ltrim: true, relax_quotes: true };

/** Fills `lines` as it goes, so that the caller knows how far a broken file was read. */
function parseInto(lines: Line[], text: string, options: Options): void {
  parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_empty_lines: true,
    on_record(record: string[], { records, empty_lines: emptyLines }) {
      const cells = record.map((cell) => cell.trim());
      if (cells.some(isFilled)) lines.push({ row: records + emptyLines, cells });
      if (lines.length > limits.importRows + HEADER_DEPTH) throw tooManyRows();
      return null;
    },
  });
}

function chooseDelimiter(text: string, { columns = {} }: ImportOptions): string {
  const scores = DELIMITERS.map((delimiter) => {
    const lines: Line[] = [];
    const options = { ...LENIENT, delimiter, to: HEADER_DEPTH * 2, skip_records_with_error: true };
    parseInto(lines, text.slice(0, SAMPLE_LENGTH), options);
    const { at, known } = findHeader(lines, columns);
    return (known >= 2 ? known * limits.importColumns : 0) + (lines[at]?.cells.length ?? 0);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] as string;
}

function readLines(text: string, delimiter: string): Line[] {
  const openQuote = (row: number): Error =>
    unreadable(`Row ${row} opens a quotation mark (") and does not close it. Remove or close it`);
  const lines: Line[] = [];
  try {
    parseInto(lines, text, { ...STRICT, delimiter });
    return lines;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
  }
  lines.length = 0;
  try {
    parseInto(lines, text, { ...LENIENT, delimiter });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw openQuote(Number(error.records) + Number(error.empty_lines) + 1);
  }
  // A stray opening quote swallows the rows up to the next one.
  const swallowing = lines.find(({ cells }) => cells.some((cell) => /^".*[\r\n]/.test(`${cell}`)));
  if (swallowing) throw openQuote(swallowing.row);
  return lines;
}

/** A sheet that was formatted to its last row is saved with a million empty ones. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  for (let at = end - 1; at >= 0 && ',;\t \r\n'.includes(text.charAt(at)); at--) {
    if ('\r\n'.includes(text.charAt(at))) end = at;
  }
  return text.slice(0, end);
}

export function readCsv(bytes: Buffer, options: ImportOptions): Grid {
  const includeEncodings = [...UNICODE, options.codePage];
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length });
  if (!encoding || !iconv.encodingExists(encoding)) throw notASpreadsheet();
  const text = withoutEmptyEnd(iconv.decode(bytes, encoding));
  if (/^\s*(<[!?a-z]|\{|\[\s*[{["])/i.test(text)) throw notASpreadsheet();
  return {
    lines: readLines(text, chooseDelimiter(text, options)),
    sheets: [],
    sheet: null,
    codePage: /^utf/i.test(encoding) ? null : options.codePage,
  };
}
