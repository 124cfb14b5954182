import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { exportApp } from './export-app.js';
import { makeIfChanged } from './fingerprint.js';
import { announce, root } from './shell.js';
import { linkScripts, tuneScripts } from './web-scripts.js';

const output = 'dist/web';
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
// The two levels above this one take over ten times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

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
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}

/** @returns {Promise<void>} */
export function buildWeb() {
  const inputs = [
    'mobile',
    'contract/src',
    'package-lock.json',
    'scripts/lib/build-web.js',
    'scripts/lib/export-app.js',
    'scripts/lib/web-scripts.js',
  ];
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return makeIfChanged({ output, inputs, settings: inlined }, async () => {
    announce('Building the web app (a minute or two the first time)');
    exportApp({ flags: '--platform web', output });
    await tuneScripts(join(root, output));
    await linkScripts(join(root, output));
    await precompress(join(root, output));
  });
}
