import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { checkRedis, createDatabaseIfMissing, getRedisUrl } from './data-stores';
import { startMailSink, type ReceivedEmail } from './mail-sink';
import { ROOT_DIRECTORY, SetupError, type Command, type ProcessGroup } from './process-group';

interface BackendOptions {
  databaseUrl: string;
  apiHost: string;
  apiPort: number;
  webPort: number;
  /** Further server settings, by environment variable name. */
  settings: Record<string, string>;
  /** Where beat stores its schedule. Without it, periodic jobs do not run. */
  beatSchedulePath?: string;
  onEmail(email: ReceivedEmail): void;
}

/** Returns the directory of the server's executables, so that signals reach them directly. */
function findExecutableDirectory(): string {
  const result = spawnSync('poetry', ['-P', 'server', 'env', 'info', '--executable'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  if (result.error) throw new SetupError('Poetry 2 is not on PATH; see the README.');
  const directory = path.dirname(result.stdout.trim());
  if (!existsSync(path.join(directory, 'arrivage'))) {
    throw new SetupError('The server is not installed; run `poetry -C server install`.');
  }
  return directory;
}

/** Migrates and seeds the database, then starts the SMTP sink, the API and the Celery processes. */
export async function startBackend(group: ProcessGroup, options: BackendOptions): Promise<void> {
  const { databaseUrl, apiHost, apiPort, webPort, beatSchedulePath } = options;
  const executableDirectory = findExecutableDirectory();
  await checkRedis();
  await createDatabaseIfMissing(databaseUrl);
  const mailSink = await startMailSink(options.onEmail);
  group.addCleanup(mailSink.stop);

  const env = {
    ENVIRONMENT: 'development',
    DATABASE_URL: databaseUrl,
    REDIS_URL: getRedisUrl(),
    PUBLIC_URL: `http://localhost:${apiPort}`,
    CORS_ORIGINS: JSON.stringify([`http://localhost:${webPort}`, `http://127.0.0.1:${webPort}`]),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(mailSink.port),
    SMTP_SECURITY: 'none',
    PYTHONUNBUFFERED: '1',
    ...options.settings,
  };

  const scriptPath = path.join(executableDirectory, 'arrivage');

  function buildCommand(name: string, args: string[]): Command {
    return { name, executable: path.join(executableDirectory, 'python'), args, env };
  }

  function buildCeleryCommand(name: string, args: string[]): Command {
    return buildCommand(name, ['-m', 'celery', '--app=arrivage.worker', '--quiet', ...args]);
  }

  await group.run(buildCommand('migrate', [scriptPath, 'migrate']));
  await group.run(buildCommand('seed', ['-m', 'dev.sample_data']));
  group.start(buildCommand('api', [scriptPath, 'serve', `--host=${apiHost}`, `--port=${apiPort}`]));
  group.start(buildCeleryCommand('worker', ['worker', '--pool=solo']));
  group.start(buildCeleryCommand('scans', ['worker', '--pool=solo', '--queues=scans']));
  if (beatSchedulePath) {
    group.start(buildCeleryCommand('beat', ['beat', `--schedule=${beatSchedulePath}`]));
  }
  await group.waitForUrl(`http://127.0.0.1:${apiPort}/health/ready`);
}
