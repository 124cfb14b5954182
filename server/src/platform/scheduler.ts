import type { FastifyInstance } from 'fastify';

/**
 * Runs a job while the server is up, one run at a time. Every process runs every job, so a job
 * reads its deadlines from the database and must be safe beside a copy of itself.
 */
export function schedule(
  app: FastifyInstance,
  name: string,
  seconds: number,
  job: () => Promise<unknown>,
): void {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<unknown> | undefined;

  function tick(): void {
    running ??= job()
      .catch((error: unknown) => app.log.error({ err: error, job: name }, 'job failed'))
      .finally(() => (running = undefined));
  }

  app.addHook('onReady', async () => {
    timer = setInterval(tick, seconds * 1000).unref();
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}
