// Runs the stack of the browser tests: for one run when global-setup.ts forks this file, and
// otherwise as the shared stack of `npm run e2e:stack`.
import { once } from 'node:events';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { create as createAxios } from 'axios';
import sirv from 'sirv';

import { buildExpoCommand } from '../../dev/runner/expo';
import { runInForeground, type ProcessGroup } from '../../dev/runner/process-group';

import { SHARED_STACK_PATH, startStack, STATE_DIRECTORY } from './stack';

const EXPORT_DIRECTORY = path.join(STATE_DIRECTORY, 'web');

async function serveWebExport(group: ProcessGroup, port: number): Promise<void> {
  const args = ['export', '--platform=web', '--no-minify', '--output-dir', EXPORT_DIRECTORY, 'dev'];
  await group.run(buildExpoCommand(args, { EXPO_OFFLINE: '1' }));

  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, etag: true }));
  await once(server.listen(port, 'localhost'), 'listening');
  group.addCleanup(() => server.close());
}

/** Metro rebuilds only the changed files, so a test run after an edit needs no export. */
async function startMetro(group: ProcessGroup, port: number): Promise<void> {
  const args = ['start', 'dev', '--no-dev', '--host=localhost', `--port=${port}`];
  group.start(buildExpoCommand(args, { EXPO_OFFLINE: '1' }));
  const webUrl = `http://localhost:${port}`;
  await group.waitForUrl(webUrl);

  // Builds the bundle before the first test. A cold build can exceed fetch's 300 s header timeout.
  const metro = createAxios({ baseURL: webUrl, proxy: false });
  const { data: html } = await metro.get('/');
  await metro.get(html.match(/<script src="([^"]+)"/)[1]);
}

async function startStackForParent(group: ProcessGroup): Promise<void> {
  process.send?.(await startStack(group, (port) => serveWebExport(group, port)));
}

async function startSharedStack(group: ProcessGroup): Promise<void> {
  const stack = await startStack(group, (port) => startMetro(group, port));
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  writeFileSync(SHARED_STACK_PATH, JSON.stringify(stack));
  group.addCleanup(() => rmSync(SHARED_STACK_PATH, { force: true }));
  console.log(`Stack ready (pid ${process.pid}). Browser tests and screenshots now use it.`);
}

void runInForeground(process.argv.includes('--forked') ? startStackForParent : startSharedStack);
