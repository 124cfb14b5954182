import parsePhoneNumber from 'libphonenumber-js/min';
import { invalidField } from '../../platform/errors';

const E164 = /^\+[1-9]\d{6,14}$/;

/** Checks only that the length is possible: lists of assigned ranges go out of date. */
export function toE164(typed: string): string {
  const number = parsePhoneNumber(typed.replace(/^00/, '+'));
  if (!number?.isPossible() || number.ext || !E164.test(number.number)) {
    throw invalidField('phone', 'Enter a full phone number, with its country code');
  }
  return number.number;
}
