interface CurrencyStyle {
  formatter: Intl.NumberFormat;
  digits: number;
}

const styles = new Map<string, CurrencyStyle>();

function styleOf(currency: string): CurrencyStyle {
  let style = styles.get(currency);
  if (!style) {
    const formatter = new Intl.NumberFormat('en', { style: 'currency', currency });
    style = { formatter, digits: formatter.resolvedOptions().maximumFractionDigits ?? 2 };
    styles.set(currency, style);
  }
  return style;
}

/** 2 for dollars, 0 for yen. */
export function currencyDigits(currency: string): number {
  return styleOf(currency).digits;
}

/** 1500 is "$15.00". */
export function formatMoney(minor: number, currency: string): string {
  const { formatter, digits } = styleOf(currency);
  return formatter.format(minor / 10 ** digits);
}

/** 1500 is "15.00": what a form or a spreadsheet shows. */
export function toMajorText(minor: number, currency: string): string {
  const places = currencyDigits(currency);
  return (minor / 10 ** places).toFixed(places);
}

/**
 * Reads an amount as a person types it: "15", "15.5", "15,00" or "1,234.50". Null for anything
 * else, including "1,234" where the mark could be either kind.
 */
export function parseMoney(typed: string, currency: string): number | null {
  const places = currencyDigits(currency);
  const compact = typed.replace(/\s/g, '');
  if (places === 0) {
    return /^(\d+|\d{1,3}([.,]\d{3})+)$/.test(compact) ? Number(compact.replace(/\D/g, '')) : null;
  }
  const [, whole = '', fraction = ''] =
    /^(\d*)(?:[.,](\d*))?$/.exec(compact) ??
    /^(\d{1,3}(?:,\d{3})+)\.(\d+)$/.exec(compact) ??
    /^(\d{1,3}(?:\.\d{3})+),(\d+)$/.exec(compact) ??
    [];
  if (whole + fraction === '' || fraction.length > places) return null;
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(places, '0'));
}

/** One order's commission, rounded half up. The rate has at most two decimals. */
export function commissionOn(subtotal: number, commissionPct: number): number {
  return Math.floor((subtotal * Math.round(commissionPct * 100) + 5000) / 10_000);
}
