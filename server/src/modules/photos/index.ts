import multipart from '@fastify/multipart';
import { limits } from '@marketplace/contract';
import type { FastifyError, FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../../platform/errors';
import type { Api } from '../../platform/http/api';
import { readPhoto, requireRoomBeforeApproval, savePhoto, sweepPhotos } from './library';
import { renderUpload } from './renditions';

export { checkOwnPhotos, savePhoto } from './library';
export { shrinkPicture } from './renditions';

const SWEEP_SECONDS = 300;
const FOREVER = 'public, max-age=31536000, immutable';

async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new Refusal('too_large', `Use a photo of at most ${limits.photoBytes / 2 ** 20} MB`);
    }
  }
  throw invalidField('file', 'Send one photo as multipart form data, in the field "file"');
}

export async function mountPhotos(api: Api): Promise<void> {
  const { db } = api.context;
  await api.app.register(multipart, {
    limits: { fileSize: limits.photoBytes, files: 1, parts: 5, fieldSize: 1024 },
  });

  api.route('POST /photos', async ({ caller, request }) => {
    const renditions = await renderUpload(await uploadedFile(request));
    if (caller.status === 'pending') await requireRoomBeforeApproval(db, caller.id);
    return { url: await savePhoto(db, caller.id, renditions) };
  });
  api.route(
    'GET /photos/:id',
    async ({ params, query, reply }) => {
      const photo = await readPhoto(db, params.id, query.size === 'thumb' ? 'thumbnail' : 'image');
      reply.type('image/webp').header('cache-control', FOREVER);
      return photo;
    },
    { config: { rateLimit: false } },
  );
  api.every(SWEEP_SECONDS, 'sweep unused photos', () => sweepPhotos(db));
}
