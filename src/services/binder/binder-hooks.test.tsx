import { renderHook } from '@testing-library/react-native';

import { AccountContext } from '@/services/account/account-context';
import { useToastStore } from '@/stores/toast-store';
import { buildCard, buildItem } from '@/testing/cards';

import { buildItemEdit } from './binder-edits';
import { useAddItems } from './binder-hooks';

test('an addition reports its failure when the binder cannot be read', async () => {
  const account = {
    queryClient: { fetchQuery: () => Promise.reject(new Error('disk I/O error')) },
  };
  const { result } = renderHook(useAddItems, {
    wrapper: ({ children }) => <AccountContext value={account}>{children}</AccountContext>,
  });

  const satisfiedWants = await result.current([buildItemEdit(buildCard(), buildItem())]);

  expect(satisfiedWants).toBeNull();
  expect(useToastStore.getState().toast).toMatchObject({ tone: 'danger' });
});
