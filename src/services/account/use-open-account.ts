import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/adapters-context';
import { currentUserQuery } from '@/services/users/current-user';
import { useSessionStore, type Session } from '@/stores/session-store';

import type { Account } from './account-context';
import { features } from './features';
import { openAccount } from './open-account';

/** Keeps the account of `session` open while the component is mounted; null while it opens. */
export function useOpenAccount(session: Session): Account | null {
  const adapters = useAdapters();
  const [account, setAccount] = useState<Account | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const opening = openAccount(session, adapters, features);
    opening.then((openedAccount) => {
      const { signedInUser } = useSessionStore.getState();
      if (signedInUser?.id === session.userId) {
        openedAccount.queryClient.setQueryData(currentUserQuery.queryKey, signedInUser);
      }
      setAccount(openedAccount);
    }, setError);
    return () => void opening.then((openedAccount) => openedAccount.close(), setError);
  }, [session, adapters]);

  if (error) throw error;
  return account;
}
