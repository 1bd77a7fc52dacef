import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import { readSharedStack, STATE_DIRECTORY, type Stack } from './stack';

const LOG_PATH = path.join(STATE_DIRECTORY, 'stack.log');

async function findSharedStack(): Promise<Stack | null> {
  try {
    const stack = readSharedStack();
    await fetch(`${stack.apiUrl}/health/live`);
    return stack;
  } catch {
    return null;
  }
}

/** The child removes its stack when the IPC channel closes, so also if this process is killed. */
async function forkStack() {
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  const logFile = openSync(LOG_PATH, 'w');
  const child = fork(path.join(__dirname, 'serve.ts'), ['--forked'], {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', logFile, logFile, 'ipc'],
    detached: true,
  });
  const exit = once(child, 'exit');
  const [stack] = await Promise.race([once(child, 'message'), exit.then(() => [null])]);
  if (!stack) throw new Error(`The stack did not start; see ${LOG_PATH}.`);

  async function stopStack() {
    child.kill();
    await exit;
  }
  return { stack, stopStack };
}

/** Uses the stack of `npm run e2e:stack` if it is running, and otherwise starts one for this run. */
export default async function setUpStack() {
  const sharedStack = await findSharedStack();
  const forked = sharedStack ? null : await forkStack();
  process.env.E2E_STACK = JSON.stringify(sharedStack ?? forked?.stack);
  return forked?.stopStack;
}
