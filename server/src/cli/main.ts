#!/usr/bin/env node
import { resolve } from 'node:path';
import { Command } from 'commander';
import type { Mode } from '../platform/settings';

// Each command loads its own code, so that none pays for the others' start-up.
const tasks = (): Promise<typeof import('./tasks')> => import('./tasks');
const start = (mode: Mode) => async (): Promise<void> => (await import('./start')).runServer(mode);

const program = new Command('marketplace')
  .description('The marketplace server and the tools of its operator.')
  .addHelpText('after', '\nSettings are environment variables; docs/operating.md lists them.')
  .showHelpAfterError('Run "marketplace --help" to see the commands.');

program
  .command('demo')
  .description('run with sample stores, the sign-in code 123456 and pretend payments')
  .action(start('demo'));

program.command('serve').description('run for real use').action(start('serve'));

program
  .command('console')
  .description('run SQL: typed in, piped in, or given with -c')
  .option('-c, --command <sql>', 'the SQL to run')
  .option('--json', "print the last statement's rows as a JSON array")
  .action(async (options) => (await import('./console')).openConsole(options));

program
  .command('backup <file>')
  .description('save everything, photos included, in one file')
  .action(async (file: string) => {
    const { rows } = await (await tasks()).runTask('backup', { file: resolve(file) });
    console.log(`Saved ${rows} rows to ${file}.`);
  });

program
  .command('restore <file>')
  .description('load a backup into an empty database')
  .action(async (file: string) => {
    const { rows, takenAt, leftOut } = await (await tasks()).restore(file);
    for (const name of leftOut)
      console.error(`Left out ${name}, which this release does not have.`);
    console.log(`Restored ${rows} rows as they were at ${takenAt}.`);
  });

program
  .command('fail-order <id> <reason...>')
  .description("fail an accepted, unfinished order in the partner's place")
  .action(async (id: string, words: string[]) => {
    await (await tasks()).runTask('failOrder', { id, reason: words.join(' ') });
    console.log('The order has failed, and its stock is restored.');
  });

program
  .command('reset-password <email>')
  .description('give a vendor a one-time password and end their sign-ins')
  .action(async (email: string) => {
    const password = await (await tasks()).runTask('resetPassword', { email });
    console.error(
      'Their sign-ins have ended. This password signs in once, so they must then change it:',
    );
    console.log(password);
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
