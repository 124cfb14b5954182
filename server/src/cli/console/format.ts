import type { StatementResult } from './run-script';

/** Users typed much of what is shown, and must not be able to steer the operator's terminal. */
export const printable = (text: string): string =>
  text.replace(
    /[\p{Cc}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

function cellText(value: unknown): string {
  if (value === null) return '';
  return printable(typeof value === 'string' ? value : JSON.stringify(value));
}

export function asTable({ tag, columns, rows }: StatementResult): string {
  if (columns.length === 0) return tag;
  const cells = [columns, ...rows].map((row) => row.map(cellText));
  const widths = columns.map((_name, column) =>
    cells.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0),
  );
  const [heading, ...body] = cells.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join(' | ')
      .trimEnd(),
  );
  const rule = widths.map((width) => '-'.repeat(width)).join('-+-');
  return [heading, rule, ...body, `(${rows.length} ${rows.length === 1 ? 'row' : 'rows'})`].join(
    '\n',
  );
}

export function asJson(result: StatementResult | undefined): string {
  const records = result?.rows.map((row) =>
    Object.fromEntries(result.columns.map((name, column) => [name, row[column]])),
  );
  return printable(JSON.stringify(records ?? []));
}
