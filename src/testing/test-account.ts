import type { Account } from '@/services/account/account-context';
import type { Feature } from '@/services/account/feature';
import { openAccount } from '@/services/account/open-account';

import { createSqlJsAdapter } from './sql-js-adapter';

const openAccounts: Account[] = [];

afterEach(() => Promise.all(openAccounts.splice(0).map((account) => account.close())));

export function createTestAdapters(overrides = {}) {
  return {
    sqlite: createSqlJsAdapter(),
    tokenStorage: { read: jest.fn(), write: jest.fn(), clear: jest.fn() },
    dialogs: { confirm: jest.fn() },
    notifications: { show: jest.fn(), schedule: jest.fn(), cancel: jest.fn(), clearAll: jest.fn() },
    ...overrides,
  };
}

/** Opens a real account on sql.js. Pass the same `adapters` again to simulate a restart. */
export async function openTestAccount(
  features: Feature[],
  { userId = 'user-1', token = 'token-1', adapters = createTestAdapters() } = {},
): Promise<Account> {
  const account = await openAccount({ userId, token }, adapters, features);
  openAccounts.push(account);
  return account;
}
