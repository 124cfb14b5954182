// Exports the Android and iOS bundles, which catches imports that only the web accepts.
import { exportApp } from './lib/export-app.js';
import { installIfNeeded } from './lib/install.js';
import { announce } from './lib/shell.js';

// On Linux the Hermes compiler is built for x64 alone.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

installIfNeeded();
announce(`Bundling for Android and iOS (${hasHermesCompiler ? 'Hermes bytecode' : 'JavaScript'})`);
exportApp({
  flags: `--platform android --platform ios ${hasHermesCompiler ? '' : '--no-bytecode'}`,
  output: 'mobile/dist',
});
