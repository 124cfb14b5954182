/** Comments, escape strings, strings, quoted names and dollar-quoted bodies. */
const QUOTED =
  /--.*|\/\*[^]*?\*\/|\be'(?:[^'\\]|\\[^]|'')*'|'[^']*'|"[^"]*"|(\$(?:[a-z_]\w*)?\$)[^]*?\1/gi;
const UNCLOSED_QUOTE = /['"]|\/\*|\$(?:[a-z_]\w*)?\$/i;
const OPENS_TRANSACTION = /^\s*(begin|start\s+transaction)\b/i;
const ENDS_TRANSACTION = /^\s*(commit|end|abort|rollback(?!\s+(\w+\s+)?to\b))\b/i;

const withoutQuoted = (script: string): string => script.replace(QUOTED, ' ');

/** True when typed SQL ends with a semicolon, outside any quotes or transaction block. */
export function isComplete(script: string): boolean {
  const bare = withoutQuoted(script);
  if (UNCLOSED_QUOTE.test(bare) || !bare.trimEnd().endsWith(';')) return false;
  const last = bare
    .split(';')
    .findLast((part) => OPENS_TRANSACTION.test(part) || ENDS_TRANSACTION.test(part));
  return !OPENS_TRANSACTION.test(last ?? '');
}

export const copiesThroughClient = (script: string): boolean =>
  /(^|;)\s*copy\b[^;]*\b(stdin|stdout)\b/i.test(withoutQuoted(script));
