import { getCountries, getCountryCallingCode, parsePhoneNumber } from 'libphonenumber-js';

import { countries, dialCode, withDialCode, withoutDialCode } from './countries';

test("the table has the phone library's countries and codes", () => {
  expect(Object.fromEntries(Object.keys(countries).map((code) => [code, dialCode(code)]))).toEqual(
    Object.fromEntries(getCountries().map((code) => [code, `+${getCountryCallingCode(code)}`])),
  );
});

test.each([
  ['07911 123456', 'GB', '+447911123456'],
  ['(415) 555-0123', 'US', '+14155550123'],
  ['+234 802 123 4567', 'US', '+2348021234567'],
])('%s typed in %s is %s, and reads back as typed', (typed, country, e164) => {
  const sent = withDialCode(typed, country);
  expect(parsePhoneNumber(sent).number).toBe(e164);
  expect(withoutDialCode(sent, country)).toBe(typed);
});
