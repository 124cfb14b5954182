import { getRandomBytes } from 'expo-crypto';

/** 128 random bits as hex. Browsers withhold randomUUID from a page on a plain local network. */
export function randomId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
