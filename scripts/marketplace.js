// Runs a `marketplace` command from the checkout, installing and building first if need be.
import { pathToFileURL } from 'node:url';
import { buildServer, serverProgram } from './lib/build-server.js';
import { buildWeb } from './lib/build-web.js';
import { installIfNeeded } from './lib/install.js';

const [command] = process.argv.slice(2);

installIfNeeded();
await buildServer();
if (command === 'demo' || command === 'serve') await buildWeb();

// In this same process, so that it gets the arguments, the terminal and Ctrl-C as they are.
await import(pathToFileURL(serverProgram).href);
