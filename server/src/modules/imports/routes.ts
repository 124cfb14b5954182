import { Readable } from 'node:stream';
import { limits } from '@marketplace/contract';
import type { FastifyError, FastifyReply } from 'fastify';
import { Refusal } from '../../platform/errors';
import { Api } from '../../platform/http/api';
import { transact } from '../../platform/work';
import { applyImport } from './apply';
import { productsCsv, stockMovesCsv, templateCsv } from './exports';
import { listRows, previewImport, previewJson, sweepImports } from './previews';

const SWEEP_SECONDS = 3600;

function download(reply: FastifyReply, name: string, parts: AsyncIterable<string>): Readable {
  reply.type('text/csv; charset=utf-8');
  reply.header('content-disposition', `attachment; filename="${name}"`);
  return Readable.from(parts, { objectMode: false });
}

/** In a scope of its own, where the body is the file's bytes whatever type it claims to be. */
function mountUpload(api: Api): void {
  api.app.removeAllContentTypeParsers();
  api.app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
  api.app.setErrorHandler((error: FastifyError) => {
    if (error.statusCode !== 413) throw error;
    const most = limits.importBytes / 1024 ** 2;
    throw new Refusal('too_large', `This file is larger than ${most} MB. Split it into parts`);
  });
  api.route(
    'POST /imports',
    async ({ caller, query, reply, request: { body, headers } }) => {
      if (headers['content-type']?.startsWith('multipart/')) {
        throw new Refusal('invalid', "Send the file's bytes as application/octet-stream");
      }
      if (!Buffer.isBuffer(body) || body.length === 0) {
        throw new Refusal('unreadable_file', 'This file is empty');
      }
      const preview = await previewImport(api.context, caller.id, body, query);
      const json = Readable.from(previewJson(api.context.db, preview), { objectMode: false });
      return reply.type('application/json; charset=utf-8').send(json);
    },
    { bodyLimit: limits.importBytes },
  );
}

export async function mountImports(api: Api): Promise<void> {
  const { context } = api;
  await api.app.register(async (scope) => mountUpload(new Api(scope, context)));

  api.route('GET /imports/:id/rows', ({ caller, params, query }) =>
    listRows(context.db, caller.id, params.id, query),
  );
  api.route('POST /imports/:id/apply', ({ caller, params }) =>
    transact(context, (work) =>
      applyImport(work, caller.id, params.id, (progress) =>
        // At once, not after the commit, when it would be of no use.
        context.events.publish([{ type: 'importing', userId: caller.id, progress }]),
      ),
    ),
  );

  api.route('GET /exports/products.csv', async ({ caller, reply }) =>
    download(reply, 'products.csv', productsCsv(context, caller.id)),
  );
  api.route('GET /exports/stock-moves.csv', async ({ caller, reply }) =>
    download(reply, 'stock-moves.csv', stockMovesCsv(context, caller.id)),
  );
  api.route('GET /exports/template.csv', async ({ reply }) =>
    download(reply, 'template.csv', templateCsv()),
  );

  api.every(SWEEP_SECONDS, 'sweep imports', () => sweepImports(context.db));
}
