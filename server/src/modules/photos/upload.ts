import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { limits } from '@marketplace/contract';
import type { FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../../platform/errors';

function noPhoto(): never {
  throw invalidField('file', 'Send one photo as multipart form data, in the field "file"');
}

/** Keeps the upload in a temporary file while it is used, so that waiting ones take no memory. */
export async function withUploadedFile<Result>(
  request: FastifyRequest,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  const part = await request.file().catch(noPhoto);
  if (part?.fieldname !== 'file') noPhoto();
  const { file } = part;
  const path = join(tmpdir(), `marketplace-upload-${randomUUID()}`);
  try {
    // A broken upload is the sender's fault, and a full disk is ours.
    await writeFile(path, file, { flag: 'wx', mode: 0o600 }).catch(
      (error: NodeJS.ErrnoException) => (error.syscall ? Promise.reject(error) : noPhoto()),
    );
    if (file.truncated) {
      throw new Refusal('too_large', `Use a photo of at most ${limits.photoBytes / 2 ** 20} MB`);
    }
    return await use(path);
  } finally {
    await rm(path, { force: true });
  }
}
