import { once } from 'node:events';
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { buildExpoCommand } from '../../dev/runner/expo';
import { ProcessGroup } from '../../dev/runner/process-group';

import { readSharedStack, startStack, STATE_DIRECTORY, type Stack } from './stack';

const EXPORT_DIRECTORY = path.join(STATE_DIRECTORY, 'web');
const LOG_PATH = path.join(STATE_DIRECTORY, 'stack.log');

async function serveWebExport(group: ProcessGroup, port: number): Promise<void> {
  const args = [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    EXPORT_DIRECTORY,
    'dev',
  ];
  await group.run(buildExpoCommand(args, { EXPO_OFFLINE: '1' }));

  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, etag: true }));
  await once(server.listen(port, 'localhost'), 'listening');
  group.addCleanup(() => server.close());
}

async function findSharedStack(): Promise<Stack | null> {
  try {
    const stack = readSharedStack();
    await fetch(`${stack.apiUrl}/health/live`);
    return stack;
  } catch {
    return null;
  }
}

/** Uses the stack of `npm run e2e:stack` if it is running, and otherwise starts one for this run. */
export default async function setUpStack() {
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  writeFileSync(LOG_PATH, '');
  const group = new ProcessGroup((name, line) => appendFileSync(LOG_PATH, `[${name}] ${line}\n`));

  try {
    const stack =
      (await findSharedStack()) ?? (await startStack(group, (port) => serveWebExport(group, port)));
    process.env.E2E_STACK = JSON.stringify(stack);
  } catch (cause) {
    await group.stop();
    throw new Error(`The stack did not start; see ${LOG_PATH}.`, { cause });
  }
  return () => group.stop();
}
