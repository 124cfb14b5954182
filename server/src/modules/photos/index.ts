import multipart from '@fastify/multipart';
import { limits } from '@marketplace/contract';
import type { Api } from '../../platform/http/api';
import { readPhoto, requireRoomBeforeApproval, savePhoto, sweepPhotos } from './library';
import { renderUpload } from './renditions';
import { withUploadedFile } from './upload';

export { checkOwnPhotos, savePhoto } from './library';
export { shrinkPicture } from './shrink';

const SWEEP_SECONDS = 300;
const FOREVER = 'public, max-age=31536000, immutable';

export async function mountPhotos(api: Api): Promise<void> {
  const { db } = api.context;
  await api.app.register(multipart, {
    limits: { fileSize: limits.photoBytes, files: 1, parts: 5, fieldSize: 1024 },
  });

  api.route('POST /photos', async ({ caller, request }) => {
    const renditions = await withUploadedFile(request, renderUpload);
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
