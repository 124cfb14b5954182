import { type ChildProcess, fork, type ForkOptions } from 'node:child_process';
import { extname } from 'node:path';

/** Starts the program that stands beside a module, in the source as in the build. */
export function forkProgram(name: string, moduleUrl: string, options: ForkOptions): ChildProcess {
  const extension = extname(moduleUrl);
  const loader = extension === '.ts' ? ['--import', 'tsx'] : [];
  return fork(new URL(`./${name}${extension}`, moduleUrl), {
    ...options,
    execArgv: [...loader, ...(options.execArgv ?? [])],
  });
}

/** A queue whose jobs run in turn, which bounds the memory that they take. */
export function oneAtATime(): <Result>(job: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const turn = last.then(job);
    last = turn.then(
      () => undefined,
      () => undefined,
    );
    return turn;
  };
}
