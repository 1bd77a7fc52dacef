import { useMutation } from '@tanstack/react-query';

import { deleteAccount, exportAccount } from '@/api';
import { useAccount } from '@/services/account/account-context';
import { forgetAccount } from '@/services/session/use-sign-out';
import { useSessionStore } from '@/stores/session-store';

const EXPORT_TIMEOUT_MS = 60_000;

/** Downloads the account's data and opens the share sheet with one JSON file. */
export function useExportAccount() {
  const { adapters } = useAccount();
  return useMutation({
    mutationFn: async () => {
      const { data } = await exportAccount({ timeout: EXPORT_TIMEOUT_MS });
      await adapters.files.shareTextFile({
        name: `arrivage-${data.exportedAt.slice(0, 'YYYY-MM-DD'.length)}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
  });
}

/** `onDeleted` runs after the signed-in screens have unmounted. */
export function useDeleteAccount(onDeleted: () => void) {
  const account = useAccount();
  return useMutation({
    mutationFn: async () => {
      await deleteAccount();
      await forgetAccount(account);
      // The server also closes the socket, which may already have ended the session as expired.
      useSessionStore.setState({ endReason: null });
      onDeleted();
    },
  });
}
