import { useAdapters } from '@/adapters/adapters-context';
import type { Profile } from '@/api';
import { startSession } from '@/stores/session-store';

/** The returned function stores the session; the root layout then leaves Sign-in. */
export function useSignIn(): (token: string, user: Profile) => Promise<void> {
  const { tokenStorage } = useAdapters();
  return (token, user) => startSession(tokenStorage, token, user);
}
