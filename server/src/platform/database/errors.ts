/** SQLSTATE: connection trouble, too many connections, shutting down, crashed, starting up. */
const DOWN_STATE = /^(08(?!P01)...|53300|57P0[1-3])$/;
const NETWORK_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
/** pg gives these no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout expired|timeout exceeded when trying to connect|Client .* is not queryable|Postgres connection has been discarded)/;

/** True when trying again later can help, as opposed to a fault in the statement. */
export function isDatabaseDown(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  const socketFileMissing = code === 'ENOENT' && syscall === 'connect';
  return (
    DOWN_STATE.test(code) ||
    NETWORK_CODES.has(code) ||
    socketFileMissing ||
    DRIVER_MESSAGES.test(error.message)
  );
}
