import { fold } from '@marketplace/contract';

const WORD = /[\p{L}\p{N}\p{M}]{1,100}/gu;
const APOSTROPHE = /['’]/g;

/**
 * A word's beginnings up to this length are stored as words of their own. The index skips through
 * a whole word's products, but must gather all of a prefix's before it checks anything else.
 */
const LONGEST_BEGINNING = 12;

const wordsOf = (text: string): string[] => fold(text).match(WORD) ?? [];

/** A tsvector's text. "L'orange" is kept both joined and split, so "orange" finds it too. */
export function searchVector(name: string, tags: string[]): string {
  const text = [name, ...tags].join(' ');
  const stored = new Set<string>();
  for (const word of new Set([...wordsOf(text), ...wordsOf(text.replace(APOSTROPHE, ''))])) {
    let beginning = '';
    for (const letter of [...word].slice(0, LONGEST_BEGINNING)) stored.add((beginning += letter));
    stored.add(word);
  }
  return [...stored].map((word) => `'${word}'`).join(' ');
}

/** A tsquery's text: every typed word must begin one of the product's. Empty with no words. */
export function searchQuery(typed: string): string {
  return wordsOf(typed.replace(APOSTROPHE, ''))
    .map((word) => `'${word}'${[...word].length > LONGEST_BEGINNING ? ':*' : ''}`)
    .join(' & ');
}
