import { join } from 'node:path';
import { root, run } from './shell.js';

const STAY_OFFLINE = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
const TREE_SHAKING = { EXPO_UNSTABLE_TREE_SHAKING: '1', EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1' };

/**
 * @param {{ flags: string, output: string, treeShake?: boolean }} options
 * @returns {void}
 */
export function exportApp({ flags, output, treeShake = false }) {
  run(`npx expo export ${flags} --output-dir ../${output}`, {
    cwd: join(root, 'mobile'),
    env: { ...STAY_OFFLINE, ...(treeShake && TREE_SHAKING) },
  });
}
