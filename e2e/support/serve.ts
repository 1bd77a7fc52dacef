import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { buildExpoCommand } from '../../dev/runner/expo';
import { runInForeground, type ProcessGroup } from '../../dev/runner/process-group';

import { SHARED_STACK_PATH, startStack, STATE_DIRECTORY } from './stack';

/** Metro rebuilds only the changed files, so a test run after an edit needs no export. */
async function startMetro(group: ProcessGroup, port: number): Promise<void> {
  const args = ['start', 'dev', '--no-dev', '--host=localhost', `--port=${port}`];
  group.start(buildExpoCommand(args, { EXPO_OFFLINE: '1' }));
  const webUrl = `http://localhost:${port}`;
  await group.waitForUrl(webUrl);

  // Builds the bundle now, so that the first test does not time out waiting for it.
  const html = await (await fetch(webUrl)).text();
  await fetch(webUrl + html.match(/<script src="([^"]+)"/)?.[1]);
}

async function startSharedStack(group: ProcessGroup): Promise<void> {
  const stack = await startStack(group, (port) => startMetro(group, port));
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  writeFileSync(SHARED_STACK_PATH, JSON.stringify(stack));
  group.addCleanup(() => rmSync(SHARED_STACK_PATH, { force: true }));
  console.log(`Stack ready (pid ${process.pid}). Browser tests and screenshots now use it.`);
}

void runInForeground(startSharedStack);
