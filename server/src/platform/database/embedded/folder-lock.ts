import { createHash, randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, readdir, realpath, rename, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { splitLines } from '../../lines';
import type { RequestHandler } from '../types';

// The lock is a listening socket in the data folder, so the kernel gives it up exactly when its
// process ends. The same socket carries the operator's commands to that process.

const MAX_SOCKET_PATH_BYTES = 100;
const CLAIM_ATTEMPTS = 5;
const onWindows = process.platform === 'win32';

type Reply = { result: unknown } | { error: string };

export interface FolderLock {
  /** With no handler, callers are turned away before they have sent anything. */
  answerRequests(handler?: RequestHandler): void;
  release(): Promise<void>;
}

export class FolderInUseError extends Error {
  constructor(dataDir: string) {
    super(
      `DATA_DIR ${resolve(dataDir)} is in use by another marketplace process. Stop that one, or set DATABASE_URL to share PostgreSQL.`,
    );
  }
}

const socketFolder = (dataDir: string): string => resolve(dataDir, 'run');

async function windowsPipe(dataDir: string): Promise<string> {
  const folderId = createHash('sha256').update(await realpath(dataDir));
  return `\\\\.\\pipe\\marketplace-${folderId.digest('hex')}`;
}

/** Socket paths are cut off at about 100 bytes, so a deep folder is reached through a link. */
async function withShortPath<T>(
  folder: string,
  name: string,
  action: (path: string) => Promise<T>,
): Promise<T> {
  const path = join(folder, name);
  if (Buffer.byteLength(path) <= MAX_SOCKET_PATH_BYTES) return action(path);
  const shortcut = await mkdtemp(join(tmpdir(), 'market-'));
  try {
    await symlink(folder, join(shortcut, 'run'));
    return await action(join(shortcut, 'run', name));
  } finally {
    await rm(shortcut, { recursive: true });
  }
}

/** Undefined when nobody listens there. */
async function dial(path: string): Promise<Socket | undefined> {
  const socket = connect(path).on('error', () => {});
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ECONNREFUSED' || code === 'ECONNRESET' || code === 'ENOENT') return undefined;
    throw error;
  }
}

/** Connects to another live process's socket, clearing away those of dead ones. */
async function dialHolder(dataDir: string, ownName?: string): Promise<Socket | undefined> {
  if (onWindows) return dial(await windowsPipe(dataDir));
  const folder = socketFolder(dataDir);
  for (const name of await readdir(folder)) {
    if (name === ownName || !name.endsWith('.sock')) continue;
    const socket = await withShortPath(folder, name, dial);
    if (socket) return socket;
    await rm(join(folder, name), { force: true });
  }
  return undefined;
}

async function listenOn(server: Server, path: string): Promise<void> {
  await once(server.listen(path), 'listening');
}

/**
 * Shows our own socket first and looks for others second, so of two rivals at least one sees the
 * other. One shared name would not do: both could find it stale and replace each other's.
 */
async function claim(server: Server, dataDir: string): Promise<(() => Promise<void>) | undefined> {
  if (onWindows) {
    return listenOn(server, await windowsPipe(dataDir)).then(
      () => async (): Promise<void> => void server.close(),
      () => undefined,
    );
  }
  const folder = socketFolder(dataDir);
  const id = randomBytes(5).toString('hex');
  const name = `${id}.sock`;
  await withShortPath(folder, id, (path) => listenOn(server, path));
  await rename(join(folder, id), join(folder, name));
  const withdraw = async (): Promise<void> => {
    await rm(join(folder, name), { force: true });
    server.close();
  };
  const rival = await dialHolder(dataDir, name);
  if (!rival) return withdraw;
  rival.destroy();
  await withdraw();
  return undefined;
}

/** Undefined when the other side hangs up first. */
async function firstLine(socket: Socket): Promise<string | undefined> {
  const lines = splitLines(socket.setEncoding('utf8').iterator({ destroyOnReturn: false }));
  try {
    for await (const line of lines) return line;
  } catch {
    socket.destroy();
  }
  return undefined;
}

async function replyTo(line: string, answer: RequestHandler): Promise<Reply> {
  try {
    return { result: (await answer(JSON.parse(line))) ?? null };
  } catch (error) {
    return { error: (error as Error).message };
  }
}

export async function lockFolder(dataDir: string): Promise<FolderLock> {
  await mkdir(socketFolder(dataDir), { recursive: true, mode: 0o700 });
  await chmod(socketFolder(dataDir), 0o700);
  let handler: RequestHandler | undefined;

  async function serve(socket: Socket): Promise<void> {
    socket.on('error', () => {});
    const answer = handler;
    if (answer) {
      socket.write('ready\n');
      const line = await firstLine(socket);
      if (line !== undefined) socket.write(`${JSON.stringify(await replyTo(line, answer))}\n`);
    }
    socket.destroySoon();
  }

  for (let attempt = 0; attempt < CLAIM_ATTEMPTS; attempt++) {
    const release = await claim(createServer((socket) => void serve(socket)).unref(), dataDir);
    if (release) return { release, answerRequests: (next) => void (handler = next) };
    // Two that start together may both step back; an uneven pause lets one through.
    await sleep(randomInt(10, 80));
  }
  throw new FolderInUseError(dataDir);
}

/** Undefined when no process has the folder open, or the one that has takes no requests. */
export async function askFolderHolder(
  dataDir: string,
  request: unknown,
): Promise<{ result: unknown } | undefined> {
  const socket = await dialHolder(dataDir).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });
  // Nothing is sent before the greeting, so up to here it is safe for the caller to try again.
  if (!socket || (await firstLine(socket)) === undefined) return undefined;
  socket.write(`${JSON.stringify(request)}\n`);
  const line = await firstLine(socket);
  socket.destroy();
  if (line === undefined) {
    throw new Error('The server stopped before it answered. Check whether the change was made.');
  }
  const reply = JSON.parse(line) as Reply;
  if ('error' in reply) throw new Error(reply.error);
  return reply;
}
