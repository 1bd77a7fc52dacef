import { z } from 'zod';
import { create } from 'zustand';

import type { TokenStorage } from '@/adapters/token-storage';
import type { Profile } from '@/api';

const sessionSchema = z.object({ token: z.string(), userId: z.string() });

export type Session = z.infer<typeof sessionSchema>;
export type SessionEndReason = 'expired';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The user in the sign-in response, which seeds the account's query cache. */
  signedInUser: Profile | null;
  /** Why the server ended the last session; null after a sign-out. */
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  signedInUser: null,
  endReason: null,
}));

async function readSession(tokenStorage: TokenStorage): Promise<Session | null> {
  const value = await tokenStorage.read();
  return value === null ? null : sessionSchema.parse(JSON.parse(value));
}

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  // An entry that the keystore can no longer decrypt is the same as being signed out.
  const session = await readSession(tokenStorage).catch(() => null);
  useSessionStore.setState({ isRestored: true, session });
}

export async function startSession(
  tokenStorage: TokenStorage,
  token: string,
  user: Profile,
): Promise<void> {
  const session = { token, userId: user.id };
  await tokenStorage.write(JSON.stringify(session));
  useSessionStore.setState({ session, signedInUser: user, endReason: null });
}

/** Ends the session of `token`. A late refusal of an earlier token leaves a newer session alone. */
export async function endSession(
  tokenStorage: TokenStorage,
  token: string,
  endReason: SessionEndReason | null,
): Promise<void> {
  if (useSessionStore.getState().session?.token !== token) return;
  useSessionStore.setState({ session: null, signedInUser: null, endReason });
  await tokenStorage.clear();
}
