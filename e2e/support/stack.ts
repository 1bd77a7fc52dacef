import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { startBackend } from '../../dev/runner/backend';
import {
  deleteRedisKeys,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/runner/data-stores';
import { ROOT_DIRECTORY, type ProcessGroup } from '../../dev/runner/process-group';
import { testLogins } from '../../dev/test-logins';

import { storeEmail } from './mailbox';
import { signInTestLogin, type Credentials } from './users';

export type TestLogin = keyof typeof testLogins;

/** A running app and server, with a database of their own. */
export interface Stack {
  webUrl: string;
  apiUrl: string;
  databaseUrl: string;
  mailDirectory: string;
  /** Signed in once, because the server limits the codes sent to an address. */
  testLogins: Record<TestLogin, Credentials>;
}

export const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache', 'e2e');
/** Exists while `npm run e2e:stack` is running. */
export const SHARED_STACK_PATH = path.join(STATE_DIRECTORY, 'stack.json');

export function readSharedStack(): Stack {
  return JSON.parse(readFileSync(SHARED_STACK_PATH, 'utf8'));
}

/** Everything that this creates is removed when `group` stops. */
export async function startStack(
  group: ProcessGroup,
  startWebServer: (port: number) => Promise<void>,
): Promise<Stack> {
  const name = `arrivage_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  const directory = mkdtempSync(path.join(tmpdir(), 'arrivage-e2e-'));
  const mailDirectory = path.join(directory, 'mail');
  mkdirSync(mailDirectory);
  group.addCleanup(() => rmSync(directory, { recursive: true }));
  // Either service may be the reason for stopping, and that error is the one to report.
  group.addCleanup(() => Promise.allSettled([dropDatabase(databaseUrl), deleteRedisKeys(name)]));

  const [apiPort, webPort] = [await getPort(), await getPort()];
  await Promise.all([
    startWebServer(webPort),
    startBackend(group, {
      databaseUrl,
      apiHost: '127.0.0.1',
      apiPort,
      webPort,
      settings: {
        SECRET_KEY: randomBytes(32).toString('hex'),
        REDIS_PREFIX: name,
        MEDIA_DIRECTORY: path.join(directory, 'media'),
        // Every test user signs in from the same address.
        SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: '100000',
      },
      onEmail: (email) => storeEmail(mailDirectory, email),
    }),
  ]);

  const server = { apiUrl: `http://127.0.0.1:${apiPort}`, mailDirectory };
  const entries = await Promise.all(
    Object.entries(testLogins).map(async ([login, email]) => [
      login,
      await signInTestLogin(server, email),
    ]),
  );
  return {
    ...server,
    webUrl: `http://localhost:${webPort}`,
    databaseUrl,
    testLogins: Object.fromEntries(entries),
  };
}
