/** A browser's tabs share their storage. */
export function onWriteElsewhere(listener: (key: string) => void): void {
  addEventListener('storage', ({ key }) => key && listener(key));
}
