import { fold } from '@marketplace/contract';

const WORD = /[\p{L}\p{N}\p{M}]{1,100}/gu;
const APOSTROPHE = /['’]/g;

const wordsOf = (text: string): string[] => fold(text).match(WORD) ?? [];

/** A tsvector's text. "L'orange" is kept both joined and split, so "orange" finds it too. */
export function searchVector(name: string, tags: string[]): string {
  const text = [name, ...tags].join(' ');
  const words = new Set([...wordsOf(text), ...wordsOf(text.replace(APOSTROPHE, ''))]);
  return [...words].map((word) => `'${word}'`).join(' ');
}

/** A tsquery's text: every typed word must begin one of the product's. Empty with no words. */
export function searchQuery(typed: string): string {
  return wordsOf(typed.replace(APOSTROPHE, ''))
    .map((word) => `'${word}':*`)
    .join(' & ');
}
