import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { createSecureContext } from 'node:tls';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../platform/settings';

const readPem = (setting: string, file: string): Promise<Buffer> =>
  readFile(file).catch((error: Error) => {
    throw new Error(`${setting} cannot be read: ${error.message}`);
  });

export async function readCertificate({
  tls,
}: Settings): Promise<{ cert: Buffer; key: Buffer } | undefined> {
  if (!tls) return undefined;
  const pair = {
    cert: await readPem('TLS_CERT', tls.cert),
    key: await readPem('TLS_KEY', tls.key),
  };
  try {
    createSecureContext(pair);
  } catch (error) {
    throw new Error(
      `TLS_CERT and TLS_KEY must be a PEM certificate and its own key: ${(error as Error).message}`,
    );
  }
  return pair;
}

/** Returns the address to open in a browser. */
export async function listen(app: FastifyInstance, { host, port, tls }: Settings): Promise<string> {
  await app.ready();
  try {
    await app.listen({ host, port, listenTextResolver: () => 'listening' });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') throw new Error(`PORT ${port} is already in use. Choose another.`);
    throw new Error(`Cannot listen on HOST ${host} and PORT ${port}: ${message}`);
  }
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  const bound = (app.server.address() as AddressInfo).port;
  return `${tls ? 'https' : 'http'}://${name.includes(':') ? `[${name}]` : name}:${bound}`;
}
