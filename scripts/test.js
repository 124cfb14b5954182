// Runs every check, and carries on after a failure so that one run shows them all.
import { installIfNeeded } from './lib/install.js';
import { findChromium } from './lib/programs.js';
import { announce, attempt } from './lib/shell.js';

installIfNeeded();
const { tsImport } = await import('tsx/esm/api');
const { findPostgres } = await tsImport('../test-support/postgres.ts', import.meta.url);

const hasChromium = findChromium() !== undefined;
const leftOut = [
  !findPostgres() &&
    'the server tests on PostgreSQL. Install it (apt-get install postgresql), or set PG_BIN to the folder that holds initdb.',
  !hasChromium &&
    'the browser tests. Install Chromium (apt-get install chromium), or set CHROMIUM to the path of Chromium or Chrome.',
].filter(Boolean);

if (process.env.CI === 'true' && leftOut.length > 0) {
  for (const tests of leftOut) console.error(`CI may not leave out ${tests}`);
  process.exit(1);
}

const checks = ['format:check', 'lint', 'types', 'test:rules', 'test:server', 'test:app'];
if (hasChromium) checks.push('test:browser');

const failed = checks.filter((check) => {
  announce(check);
  return !attempt(`npm run --silent ${check}`, {
    env: { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
  });
});

console.log();
for (const check of checks) console.log(`${failed.includes(check) ? 'FAILED' : 'ok    '} ${check}`);
for (const tests of leftOut) console.log(`Left out ${tests}`);
process.exitCode = failed.length > 0 ? 1 : 0;
