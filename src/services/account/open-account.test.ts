import { currentUserQuery } from '@/services/users/current-user';
import { openTestAccount } from '@/testing/test-account';

import { deleteAccountData } from './open-account';

const queryKey = ['feed'];

async function restartApp(account, options = {}) {
  await jest.advanceTimersByTimeAsync(2_000);
  await account.close();
  return openTestAccount([], { adapters: account.adapters, ...options });
}

async function openAccountWithCachedFeed(queryOptions = {}) {
  const account = await openTestAccount([]);
  await account.queryClient.fetchQuery({ queryKey, queryFn: () => 'cached', ...queryOptions });
  return account;
}

beforeEach(() => jest.useFakeTimers());

test('a query is restored after a restart', async () => {
  const { queryClient } = await restartApp(await openAccountWithCachedFeed());

  expect(queryClient.getQueryData(queryKey)).toBe('cached');
});

test('the profile survives a restart that follows it immediately', async () => {
  const account = await openAccountWithCachedFeed();
  account.queryClient.setQueryData(currentUserQuery.queryKey, { displayName: 'Alex' });
  await account.close();

  const { queryClient } = await openTestAccount([], { adapters: account.adapters });

  expect(queryClient.getQueryData(currentUserQuery.queryKey)).toEqual({ displayName: 'Alex' });
});

test('a query whose refetch failed is restored with its last data', async () => {
  const account = await openAccountWithCachedFeed();
  const queryFn = () => Promise.reject(new Error('unreachable'));
  await account.queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });

  const { queryClient } = await restartApp(account);

  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: 'cached', error: null });
});

test('a query that opts out is not restored', async () => {
  const account = await openAccountWithCachedFeed({ meta: { persist: false } });

  const { queryClient } = await restartApp(account);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('another account does not see the cache', async () => {
  const { queryClient } = await restartApp(await openAccountWithCachedFeed(), { userId: 'other' });

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('deleting the account data removes the cache', async () => {
  const account = await restartApp(await openAccountWithCachedFeed());

  await deleteAccountData(account);

  expect((await restartApp(account)).queryClient.getQueryData(queryKey)).toBeUndefined();
});
