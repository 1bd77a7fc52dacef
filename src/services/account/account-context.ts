import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Adapters } from '@/adapters/adapters-context';
import type { Database } from '@/database/database';
import type { Outbox } from '@/services/outbox/outbox';
import type { Session } from '@/stores/session-store';

/** Everything that belongs to the signed-in user on this device. */
export interface Account extends Session {
  adapters: Adapters;
  database: Database;
  queryClient: QueryClient;
  outbox: Outbox;
  /** Stops all background work and closes the database. Safe to call twice. */
  close(): Promise<void>;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a route under (signed-in).');
  return account;
}
