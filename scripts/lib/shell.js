import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Progress goes to stderr, so that a command's own output can be piped.
 * @param {string} text
 * @returns {void}
 */
export function announce(text) {
  console.error(`\n▸ ${text}`);
}

/**
 * @param {string} command A shell command line.
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {boolean} Whether it succeeded.
 */
export function attempt(command, options = {}) {
  const env = { ...process.env, ...options.env };
  const result = spawnSync(command, { cwd: root, stdio: 'inherit', shell: true, ...options, env });
  return result.status === 0;
}

/**
 * Runs a preparation step with its output on stderr, and ends the script if it fails.
 * @param {string} command
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {void}
 */
export function run(command, options = {}) {
  if (attempt(command, { stdio: ['ignore', 2, 2], ...options })) return;
  console.error(`\nFailed: ${command}`);
  process.exit(1);
}
