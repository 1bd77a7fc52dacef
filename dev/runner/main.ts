import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import getPort from 'get-port';

import { testLogins } from '../test-logins';

import { startBackend } from './backend';
import { getDatabaseUrl } from './data-stores';
import { buildExpoCommand } from './expo';
import { ROOT_DIRECTORY, runInForeground, SetupError, type ProcessGroup } from './process-group';

const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache', 'dev');

/** The key is kept between runs, so that sessions survive a restart. */
function getSecretKey(): string {
  const keyPath = path.join(STATE_DIRECTORY, 'secret-key');
  if (!existsSync(keyPath))
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(keyPath, 'utf8');
}

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if ((await getPort({ port })) !== port) {
    throw new SetupError(`Port ${port} is in use; free it or set ${variableName}.`);
  }
  return port;
}

async function startDevelopment(group: ProcessGroup): Promise<void> {
  const envPath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(envPath)) process.loadEnvFile(envPath);
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  const apiPort = await readFreePort('API_PORT', 8000);
  const webPort = await readFreePort('EXPO_PORT', 8081);

  await startBackend(group, {
    databaseUrl: getDatabaseUrl(),
    // A phone reaches the API over the local network.
    apiHost: process.env.API_HOST || '0.0.0.0',
    apiPort,
    webPort,
    settings: { SECRET_KEY: process.env.SECRET_KEY || getSecretKey() },
    beatSchedulePath: path.join(STATE_DIRECTORY, 'beat-schedule'),
    onEmail: ({ recipient, subject }) => group.writeLine('mail', `${recipient}: ${subject}`),
  });

  console.log(`\nApp: http://localhost:${webPort}    API: http://localhost:${apiPort}`);
  console.log('Test logins (the sign-in code is printed here):');
  for (const [role, email] of Object.entries(testLogins)) {
    console.log(`  ${role.padEnd(12)} ${email}`);
  }

  const env = { EXPO_PUBLIC_API_PORT: String(apiPort) };
  const command = buildExpoCommand(['start', 'dev', `--port=${webPort}`], env);
  group.start({ ...command, isInteractive: true });
}

void runInForeground(startDevelopment);
