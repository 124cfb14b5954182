/** Loaded on demand, so that the first screen does not wait for it. */
export function loadSocketClient(): Promise<typeof import('socket.io-client')> {
  return import('socket.io-client');
}
