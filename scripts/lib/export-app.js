import { join } from 'node:path';
import { root, run } from './shell.js';

const STAY_OFFLINE = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/**
 * @param {{ flags: string, output: string }} options
 * @returns {void}
 */
export function exportApp({ flags, output }) {
  run(`npx expo export ${flags} --output-dir ../${output}`, {
    cwd: join(root, 'mobile'),
    env: STAY_OFFLINE,
  });
}
