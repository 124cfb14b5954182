import { currencyDigits, formatMoney, parseMoney, toMajorText } from '@marketplace/contract/money';

import { useConfig } from './use-config';

export interface Money {
  currency: string;
  /** Places after the decimal mark. */
  digits: number;
  /** 1500 is "$15.00". */
  format: (minor: number) => string;
  /** 1500 is "15.00", for a form field. */
  toText: (minor: number) => string;
  /** "15,00" is 1500; null when the text is no amount. */
  parse: (typed: string) => number | null;
}

export function useMoney(): Money {
  const { currency } = useConfig();
  return {
    currency,
    digits: currencyDigits(currency),
    format: (minor) => formatMoney(minor, currency),
    toText: (minor) => toMajorText(minor, currency),
    parse: (typed) => parseMoney(typed, currency),
  };
}
