import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/api';
import { useAccount, type Account } from '@/services/account/account-context';
import { deleteAccountData } from '@/services/account/open-account';
import { endSession } from '@/stores/session-store';

/** Returns to Sign-in and deletes the account's data from this device, without a confirmation. */
export async function forgetAccount(account: Account): Promise<void> {
  await endSession(account.adapters.tokenStorage, account.token, null);
  await deleteAccountData(account);
}

/** Offline, the token cannot be revoked, but no copy of it remains on the device. */
async function revokeToken(token: string): Promise<void> {
  await signOut({ headers: { Authorization: `Bearer ${token}` } }).catch(() => {});
}

/** A mutation that signs out, after a confirmation if unsent writes would be lost. */
export function useSignOut() {
  const account = useAccount();
  const { t } = useTranslation('outbox');

  async function confirmDataLoss(): Promise<boolean> {
    const count = account.outbox.store.getState().writes.length;
    if (count === 0) return true;
    return account.adapters.dialogs.confirm({
      title: t('signOut.title'),
      message: t('signOut.message', { count }),
      confirmLabel: t('signOut.confirm'),
      cancelLabel: t('signOut.cancel'),
      isDestructive: true,
    });
  }

  return useMutation({
    mutationFn: async () => {
      if (!(await confirmDataLoss())) return;
      await Promise.all([forgetAccount(account), revokeToken(account.token)]);
    },
  });
}
