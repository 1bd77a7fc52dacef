import { userInfo } from 'node:os';

import { createClient } from '@redis/client';
import { Client, DatabaseError, defaults, escapeIdentifier } from 'pg';

import { SetupError } from './process-group';

const INVALID_CATALOG_NAME = '3D000';

// asyncpg defaults to the system's user name; pg reads $USER, which containers do not set.
defaults.user = userInfo().username;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgresql://localhost/arrivage';
}

export function getRedisUrl(): string {
  return process.env.REDIS_URL || 'redis://localhost:6379/0';
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

function runAdminStatement(databaseUrl: string, sql: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1').catch((error: unknown) => {
      if (!(error instanceof DatabaseError) || error.code !== INVALID_CATALOG_NAME) throw error;
      return runAdminStatement(databaseUrl, `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
    });
  } catch (error) {
    const cause = (error instanceof Error && error.message) || 'connection refused';
    throw new SetupError(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${cause}); start it or set DATABASE_URL.`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const sql = `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`;
  return runAdminStatement(databaseUrl, sql);
}

async function connectToRedis() {
  const url = getRedisUrl();
  try {
    return await createClient({ url, socket: { reconnectStrategy: false } }).connect();
  } catch {
    throw new SetupError(`Cannot use Redis at ${new URL(url).host}; start it or set REDIS_URL.`);
  }
}

export async function checkRedis(): Promise<void> {
  await (await connectToRedis()).close();
}

export async function deleteRedisKeys(prefix: string): Promise<void> {
  const client = await connectToRedis();
  for await (const keys of client.scanIterator({ MATCH: `${prefix}:*`, COUNT: 1000 })) {
    if (keys.length > 0) await client.del(keys);
  }
  await client.close();
}
