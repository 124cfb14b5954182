// A table, because Hermes cannot name countries and the phone library is too big to load for this.
import table from '@/constants/countries.json';

/** By ISO code, in order of name. */
export const countries: Record<string, { name: string; dial: string }> = table;

export function deviceCountry(): string {
  const region = /-([A-Z]{2})\b/.exec(new Intl.DateTimeFormat().resolvedOptions().locale)?.[1];
  return region && region in countries ? region : 'US';
}

export function countryName(code: string): string {
  return countries[code]?.name ?? code;
}

export function dialCode(country: string): string {
  return countries[country]?.dial ?? '';
}

/** Puts the country's code before a national number. The server makes E.164 of the result. */
export function withDialCode(typed: string, country: string): string {
  const number = typed.trimStart();
  return number === '' || number.startsWith('+') ? number : `${dialCode(country)} ${number}`;
}

export function withoutDialCode(phone: string, country: string): string {
  const prefix = `${dialCode(country)} `;
  return phone.startsWith(prefix) ? phone.slice(prefix.length) : phone;
}
