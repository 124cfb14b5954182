import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { exportApp } from './export-app.js';
import { makeIfChanged } from './fingerprint.js';
import { announce, root } from './shell.js';

const output = 'dist/web';
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

/**
 * Writes a .br and a .gz beside each file that shrinks, for the server to send as they are.
 * @param {string} folder
 * @returns {Promise<void>}
 */
async function precompress(folder) {
  const names = await readdir(folder, { recursive: true });
  const files = names.filter((name) => COMPRESSIBLE.test(name)).map((name) => join(folder, name));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}

/**
 * @param {{ quick?: boolean }} [options] A quick build is neither tree-shaken nor compressed.
 * @returns {Promise<void>}
 */
export function buildWeb({ quick = false } = {}) {
  const inputs = [
    'mobile',
    'contract/src',
    'package-lock.json',
    'scripts/lib/build-web.js',
    'scripts/lib/export-app.js',
  ];
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return makeIfChanged({ output, inputs, settings: { quick, inlined } }, async () => {
    announce(quick ? 'Building the web app (quick)' : 'Building the web app (a few minutes)');
    exportApp({ flags: '--platform web', output, treeShake: !quick });
    if (!quick) await precompress(join(root, output));
  });
}
