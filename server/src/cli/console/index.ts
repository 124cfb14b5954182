import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { runTask } from '../tasks';
import { asJson, asTable, printable } from './format';
import { isComplete } from './statements';

const GREETING = `End each statement with a semicolon; a BEGIN block runs once you end it. \\q leaves.
Work that is waiting: TABLE pending_vendors; and likewise unassigned_orders, available_partners,
payouts_due and deletions_due.`;
const PROMPT = 'marketplace> ';
const CONTINUE_PROMPT = '         ... ';

type Run = (script: string) => Promise<void>;

async function converse(run: Run): Promise<void> {
  console.log(GREETING);
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  let typed = '';
  let ended = false;
  const prompt = (): void => {
    if (ended) return;
    terminal.setPrompt(typed ? CONTINUE_PROMPT : PROMPT);
    terminal.prompt();
  };
  terminal.once('close', () => (ended = true));
  terminal.on('SIGINT', () => {
    if (!typed && !terminal.line) return terminal.close();
    typed = '';
    terminal.write('', { ctrl: true, name: 'e' });
    terminal.write('', { ctrl: true, name: 'u' });
    prompt();
  });

  prompt();
  for await (const line of terminal) {
    if (/^\s*(\\q|exit|quit);?\s*$/.test(line)) break;
    typed = `${typed}${line}\n`.trimStart();
    if (isComplete(typed)) {
      await run(typed).catch((error: Error) => console.error(`Error: ${error.message}`));
      typed = '';
    }
    prompt();
  }
  terminal.close();
  if (typed) console.error('The unfinished statement was not run.');
}

export async function openConsole({
  command,
  json,
}: {
  command?: string;
  json?: boolean;
}): Promise<void> {
  const run: Run = async (script) => {
    const { statements, notices } = await runTask('script', { script });
    for (const notice of notices) console.error(printable(notice));
    console.log(json ? asJson(statements.at(-1)) : statements.map(asTable).join('\n'));
  };
  if (command !== undefined) return run(command);
  return process.stdin.isTTY ? converse(run) : run(await text(process.stdin));
}
