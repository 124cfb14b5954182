// npm run build [-- server | web]
import { buildServer } from './lib/build-server.js';
import { buildWeb } from './lib/build-web.js';
import { installIfNeeded } from './lib/install.js';

const [only] = process.argv.slice(2);
if (only !== undefined && only !== 'server' && only !== 'web') {
  console.error(`There is no "${only}" to build. Name server or web, or neither for both.`);
  process.exit(1);
}

installIfNeeded();
if (only !== 'web') await buildServer();
if (only !== 'server') await buildWeb();
