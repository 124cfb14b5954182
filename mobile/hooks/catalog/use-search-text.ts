import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 300;

/** `text` follows each key; `q` is what to ask the server once typing pauses. */
export function useSearchText(): {
  text: string;
  setText: (text: string) => void;
  q: string | undefined;
} {
  const [text, setText] = useState('');
  const [settled] = useDebounce(text.trim(), DEBOUNCE_MS);
  return { text, setText, q: settled || undefined };
}
