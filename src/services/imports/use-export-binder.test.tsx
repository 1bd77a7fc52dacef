import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { AdaptersContext } from '@/adapters/adapters-context';
import { AccountContext } from '@/services/account/account-context';
import { buildWantEdit } from '@/services/binder/binder-edits';
import { binderFeature } from '@/services/binder/binder-feature';
import { enqueueEdits } from '@/services/binder/binder-write';
import { useToastStore } from '@/stores/toast-store';
import { buildCard } from '@/testing/cards';
import { stubTransport } from '@/testing/stub-transport';
import { createTestAdapters, openTestAccount } from '@/testing/test-account';

import { useExportBinder } from './use-export-binder';

beforeEach(() => jest.useFakeTimers());

test('the export is refused while an edit is pending', async () => {
  stubTransport(() => ({ status: 503 }));
  const adapters = createTestAdapters({ files: { shareTextFile: jest.fn() } });
  const account = await openTestAccount([binderFeature], { adapters });
  await enqueueEdits(account.outbox, { wants: [buildWantEdit(buildCard())] });
  const wrapper = ({ children }) => (
    <AdaptersContext value={adapters}>
      <AccountContext value={account}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    </AdaptersContext>
  );
  const { result } = renderHook(useExportBinder, { wrapper });

  await act(async () => {
    result.current.mutate();
    await jest.advanceTimersByTimeAsync(0);
  });

  expect(useToastStore.getState().toast?.message).toMatch(/^Des modifications attendent/);
});
