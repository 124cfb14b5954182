// React DOM ships no types, and this is all that the app calls.
declare module 'react-dom' {
  export function flushSync(update: () => void): void;
}
