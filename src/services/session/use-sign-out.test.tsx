import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { AccountContext } from '@/services/account/account-context';
import { useSessionStore } from '@/stores/session-store';
import { noteFeature, noteWrite } from '@/testing/note-server';
import { createTransportError, stubTransport } from '@/testing/stub-transport';
import { openTestAccount } from '@/testing/test-account';

import { useSignOut } from './use-sign-out';

async function signOut({ hasPendingWrite = false, isConfirmed = false, respond = () => ({}) }) {
  stubTransport(respond);
  onlineManager.setOnline(false);
  const account = await openTestAccount([noteFeature]);
  useSessionStore.setState({ session: { token: account.token, userId: account.userId } });
  account.adapters.dialogs.confirm.mockResolvedValue(isConfirmed);
  if (hasPendingWrite) await account.outbox.enqueue(noteWrite, 'a');

  const wrapper = ({ children }) => (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
  const { result } = renderHook(useSignOut, { wrapper });
  await act(async () => {
    await result.current.mutateAsync();
    await jest.advanceTimersByTimeAsync(0);
  });
  return account;
}

beforeEach(() => jest.useFakeTimers());

test('signing out revokes the token', async () => {
  const respond = jest.fn(() => ({ status: 204 }));

  const { token } = await signOut({ respond });

  const [{ method, headers }] = respond.mock.lastCall;
  expect([method, headers.Authorization]).toEqual(['delete', `Bearer ${token}`]);
});

test('signing out works when the server is unreachable', async () => {
  await signOut({ respond: () => Promise.reject(createTransportError()) });

  expect(useSessionStore.getState().session).toBeNull();
});

test('declining the loss of a pending write keeps the session', async () => {
  await signOut({ hasPendingWrite: true, isConfirmed: false });

  expect(useSessionStore.getState().session).not.toBeNull();
});

test('confirming the loss of a pending write deletes it', async () => {
  const { adapters } = await signOut({ hasPendingWrite: true, isConfirmed: true });

  const { outbox } = await openTestAccount([noteFeature], { adapters });

  expect(outbox.store.getState().writes).toEqual([]);
});
