const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
// Leading zeros, long codes, powers of ten and dates: a spreadsheet rewrites each on opening.
const REWRITTEN = /^(0\d+|\d{12,}|\d+([.,]\d+)?e[+-]?\d+|\d+([-/.,:]\d+)+)$/i;

const needsGuard = (text: string): boolean =>
  text.startsWith("'") || FORMULA.test(text) || REWRITTEN.test(text);

/** Puts an apostrophe before text that a spreadsheet would run or rewrite. */
export function guardText(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

/** Undoes guardText, and the two ways in which other programs protect a code: '123 and ="123". */
export function unguardText(cell: string): string {
  if (!cell.startsWith("'")) return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
  const rest = cell.slice(1);
  return needsGuard(rest) || /^\d+$/.test(rest) ? rest : cell;
}
