import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './shell.js';

const NOT_AN_INPUT =
  /^(node_modules|dist|android|ios|testing|\.expo)$|\.test\.tsx?$|\.d\.ts$|\.tsbuildinfo$/;

/**
 * @param {string} path A file or folder, from the repository's root.
 * @returns {string[]}
 */
function inputFiles(path) {
  if (statSync(join(root, path)).isFile()) return [path];
  return readdirSync(join(root, path))
    .filter((name) => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap((name) => inputFiles(join(path, name)));
}

/**
 * Makes `output` unless it was last made from the same file contents and settings.
 * @param {{ output: string, inputs: string[], settings?: unknown }} target
 * @param {() => Promise<void>} make
 * @returns {Promise<void>}
 */
export async function makeIfChanged({ output, inputs, settings = null }, make) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of inputs.flatMap(inputFiles)) {
    hash.update(`\0${file}\0`).update(readFileSync(join(root, file)));
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(root, `${output}.inputs`);
  const isBuilt = existsSync(join(root, output)) && existsSync(stamp);
  if (isBuilt && readFileSync(stamp, 'utf8') === fingerprint) return;

  // Without its stamp, an interrupted build is never taken for a finished one.
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, fingerprint);
}
