import { chmodSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { makeIfChanged } from './fingerprint.js';
import { readJson } from './install.js';
import { announce, root } from './shell.js';

const output = 'dist/marketplace.js';
export const serverProgram = join(root, output);

/** Node would read their hundreds of small files at every start. */
const BUNDLED = ['kysely', 'libphonenumber-js', 'uuid'];

/** @returns {Promise<void>} */
export function buildServer() {
  const inputs = ['server/src', 'contract/src', 'package-lock.json', 'scripts/lib/build-server.js'];
  return makeIfChanged({ output, inputs }, async () => {
    announce('Building the server');
    const outdir = join(root, 'dist');
    mkdirSync(outdir, { recursive: true });
    for (const name of readdirSync(outdir)) if (name.endsWith('.js')) rmSync(join(outdir, name));

    // Loaded late: on a fresh clone it is not installed when this file is read.
    const { build } = await import('esbuild');
    await build({
      absWorkingDir: root,
      entryPoints: {
        marketplace: 'server/src/cli/main.ts',
        'sheet-reader': 'server/src/modules/imports/reader/sheet-reader.ts',
        'photo-renderer': 'server/src/modules/photos/photo-renderer.ts',
      },
      outdir,
      bundle: true,
      // Chunks keep lazy imports lazy. They sit beside the entry, so `./web` is the same from all.
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      external: Object.keys(readJson('package.json').dependencies).filter(
        (name) => !BUNDLED.includes(name),
      ),
    });
    chmodSync(serverProgram, 0o755);
  });
}
