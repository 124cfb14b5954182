import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commissionOn, formatMoney, parseMoney, toMajorText } from './money';

test.each([
  ['15', 'USD', 1500],
  ['15.00', 'USD', 1500],
  ['15,00', 'EUR', 1500],
  ['15.5', 'USD', 1550],
  ['.99', 'USD', 99],
  ['19.99', 'USD', 1999],
  ['1,234.50', 'USD', 123_450],
  ['1.234,50', 'EUR', 123_450],
  [' 1 234,50 ', 'EUR', 123_450],
  ['1,500', 'JPY', 1500],
  ['1.250', 'KWD', 1250],
])('"%s" in %s is %i', (typed, currency, minor) => {
  expect(parseMoney(typed, currency)).toBe(minor);
});

test.each(['', '.', '1,234', '1.005', '-5', '1e3', '1.2.3', 'ten'])(
  '"%s" is no amount',
  (typed) => {
    expect(parseMoney(typed, 'USD')).toBeNull();
  },
);

test('yen have no decimals', () => {
  expect(parseMoney('15.5', 'JPY')).toBeNull();
  expect([formatMoney(1500, 'JPY'), formatMoney(1500, 'USD')]).toEqual(['¥1,500', '$15.00']);
});

test('what a form shows reads back as the same amount', () => {
  const currencies = fc.constantFrom('USD', 'JPY', 'KWD');
  const property = fc.property(fc.nat(100_000_000), currencies, (minor, currency) => {
    expect(parseMoney(toMajorText(minor, currency), currency)).toBe(minor);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [1005, 10, 101],
  [1004, 10, 100],
  [1000, 1.15, 12],
  [1000, 0, 0],
  [495_000_000_000, 99.99, 494_950_500_000],
])('the commission on %i at %d%% is %i', (subtotal, rate, commission) => {
  expect(commissionOn(subtotal, rate)).toBe(commission);
});
