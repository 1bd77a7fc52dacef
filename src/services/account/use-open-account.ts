import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/adapters-context';
import { currentUserQuery } from '@/services/users/current-user';
import { useSessionStore, type Session } from '@/stores/session-store';

import type { Account } from './account-context';
import { features } from './features';
import { openAccount } from './open-account';

// expo-sqlite shares one connection per file, so a late close would break the next opening.
let previousClosing: Promise<void> = Promise.resolve();

/** Keeps the account of `session` open while the component is mounted; null while it opens. */
export function useOpenAccount(session: Session): Account | null {
  const adapters = useAdapters();
  const [account, setAccount] = useState<Account | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const opening = previousClosing.then(() => openAccount(session, adapters, features));
    opening.then((openedAccount) => {
      const { signedInUser } = useSessionStore.getState();
      if (signedInUser?.id === session.userId) {
        openedAccount.queryClient.setQueryData(currentUserQuery.queryKey, signedInUser);
      }
      setAccount(openedAccount);
    }, setError);
    return () => {
      // Android also unmounts the app when it destroys the activity, and reminders must survive that.
      const hasSessionEnded = useSessionStore.getState().session?.token !== session.token;
      previousClosing = opening
        .then(async (openedAccount) => {
          await openedAccount.close();
          if (!hasSessionEnded) return;
          adapters.files.deleteTemporaryFiles();
          await adapters.notifications.clearAll();
        })
        .catch(setError);
    };
  }, [session, adapters]);

  if (error) throw error;
  return account;
}
