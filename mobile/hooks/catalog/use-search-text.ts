import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 300;

export interface SearchText {
  text: string;
  setText: (text: string) => void;
  q: string | undefined;
}

/** `text` follows each key; `q` is what to ask the server once typing pauses or is cleared. */
export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [settled] = useDebounce(text.trim(), DEBOUNCE_MS);
  return { text, setText, q: (text && settled) || undefined };
}
