import { spawn } from 'node:child_process';
import { serverProgram } from '../scripts/lib/build-server.js';
import { settingNames } from '../server/src/platform/settings';

export type Env = Record<string, string | undefined>;

export interface Outcome {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Everything printed so far. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<Outcome>;
}

export interface CommandLine {
  run(args: string[], stdin?: string): Promise<Outcome>;
  /** Runs a script in the console and gives the last statement's rows. */
  sql(script: string): Promise<Record<string, unknown>[]>;
  /** Resolves once the server is ready, and rejects with what it said if it refuses to start. */
  start(mode: 'demo' | 'serve'): Promise<ServerProcess>;
}

const ADDRESS = /https?:\/\/127\.0\.0\.1:\d+/;

/** Runs the built `marketplace` in child processes that see no setting but the given ones. */
export function commandLine(settings: Env, nodeArgs = [serverProgram]): CommandLine {
  const unset = Object.fromEntries(settingNames.map((name) => [name, undefined]));
  const env = { ...process.env, ...unset, PORT: '0', ...settings };

  function launch(
    args: string[],
    stdin = '',
  ): { child: ReturnType<typeof spawn>; printed: Outcome; ended: Promise<Outcome> } {
    const child = spawn(process.execPath, [...nodeArgs, ...args], { env });
    const printed: Outcome = { exitCode: null, stdout: '', stderr: '' };
    child.stdout.setEncoding('utf8').on('data', (text) => (printed.stdout += text));
    child.stderr.setEncoding('utf8').on('data', (text) => (printed.stderr += text));
    child.stdin.on('error', () => {}).end(stdin);
    const ended = new Promise<Outcome>((resolve) =>
      child.once('close', (exitCode) => resolve({ ...printed, exitCode })),
    );
    return { child, printed, ended };
  }

  return {
    run: (args, stdin) => launch(args, stdin).ended,

    async sql(script) {
      const { exitCode, stdout, stderr } = await launch(['console', '--json'], script).ended;
      if (exitCode !== 0) throw new Error(stderr);
      return JSON.parse(stdout);
    },

    start(mode) {
      const { child, printed, ended } = launch([mode]);
      return new Promise((resolve, reject) => {
        child.stdout?.on('data', function watch() {
          const url = ADDRESS.exec(printed.stdout)?.[0];
          if (!url) return;
          child.stdout?.off('data', watch);
          resolve({
            url,
            pid: child.pid as number,
            output: () => printed.stdout + printed.stderr,
            stop(signal = 'SIGTERM') {
              child.kill(signal);
              return ended;
            },
          });
        });
        void ended.then(({ exitCode, stderr }) => reject(new Error(`Exit ${exitCode}: ${stderr}`)));
      });
    },
  };
}
