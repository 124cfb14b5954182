import type { FastifyInstance } from 'fastify';

const GRACE_MS = 10_000;
const LAST_RESORT_MS = 20_000;

/** The listeners stay, because npm passes Ctrl-C on and so it arrives twice. */
export function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Takes no new connections and lets running requests finish. */
export async function drain(app: FastifyInstance): Promise<void> {
  // A keep-alive connection that was busy at the start would otherwise stay open for a minute.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  setTimeout(() => {
    app.log.error('work was still running at the shutdown deadline');
    process.exit(1);
  }, LAST_RESORT_MS).unref();
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(cutOff);
  }
}
