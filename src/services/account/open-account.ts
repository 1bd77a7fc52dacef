import type { Adapters } from '@/adapters/adapters-context';
import { initializeDatabase } from '@/database/database';
import { keyValueMigration } from '@/database/key-value-table';
import { outboxMigration } from '@/database/outbox-table';
import { Outbox } from '@/services/outbox/outbox';
import { persistCurrentUser } from '@/services/users/current-user';
import type { Session } from '@/stores/session-store';

import type { Account } from './account-context';
import type { Feature } from './feature';
import { createQueryClient, persistQueryCache } from './query-client';

function getDatabaseFileName(userId: string): string {
  return `account-${userId}.db`;
}

/** Opens the user's own database, restores their query cache and starts their outbox. */
export async function openAccount(
  session: Session,
  adapters: Adapters,
  features: Feature[],
): Promise<Account> {
  const connection = await adapters.sqlite.open(getDatabaseFileName(session.userId));
  const database = await initializeDatabase(connection, [
    keyValueMigration,
    outboxMigration,
    ...features.flatMap((feature) => feature.migrations ?? []),
  ]);
  const queryClient = createQueryClient();
  const stopPersistingCache = await persistQueryCache(queryClient, database);
  const stopPersistingUser = await persistCurrentUser(queryClient, database);
  const definitions = features.flatMap((feature) => feature.writes ?? []);
  const outbox = new Outbox({ database, queryClient, definitions, token: session.token });
  await outbox.start();

  async function releaseResources() {
    outbox.stop();
    stopPersistingCache();
    stopPersistingUser();
    queryClient.clear();
    await database.close();
  }

  let closing: Promise<void> | undefined;
  const close = () => (closing ??= releaseResources());
  return { ...session, adapters, database, queryClient, outbox, close };
}

/** Deletes the cache, the binder and the pending writes of `account` from this device. */
export async function deleteAccountData(account: Account): Promise<void> {
  await account.close();
  await account.adapters.sqlite.delete(getDatabaseFileName(account.userId));
}
