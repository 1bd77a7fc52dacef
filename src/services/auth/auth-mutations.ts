import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/adapters-context';
import {
  createAppleNonce,
  registerUser,
  requestSignInCode,
  signInWithApple,
  signInWithEmail,
  type EmailSignInRequest,
  type RegistrationRequest,
  type RegistrationRequired,
  type SignedIn,
} from '@/api';
import { useSignIn } from '@/services/session/use-sign-in';
import { useLanguageStore } from '@/stores/language-store';

/** A verified identity that has no account yet. */
export interface PendingRegistration {
  registrationToken: string;
  suggestedName: string;
}

/** Returns a function that starts the session, or returns the registration that must come first. */
function useResolveIdentity() {
  const signIn = useSignIn();
  return async (
    result: SignedIn | RegistrationRequired,
    suggestedName = '',
  ): Promise<PendingRegistration | null> => {
    if ('registrationToken' in result) {
      return { registrationToken: result.registrationToken, suggestedName };
    }
    await signIn(result.token, result.user);
    return null;
  };
}

export function useCodeRequest() {
  const language = useLanguageStore((state) => state.language);
  return useMutation({
    mutationFn: (email: string) => requestSignInCode({ body: { email, language } }),
  });
}

export function useEmailSignIn() {
  const resolveIdentity = useResolveIdentity();
  return useMutation({
    mutationFn: async (body: EmailSignInRequest) =>
      resolveIdentity((await signInWithEmail({ body })).data),
  });
}

export function useAppleSignIn() {
  const { appleSignIn } = useAdapters();
  const resolveIdentity = useResolveIdentity();
  return useMutation({
    mutationFn: async () => {
      const { nonce } = (await createAppleNonce()).data;
      const credential = await appleSignIn.signIn(nonce);
      if (!credential) return null;
      const { givenName, ...body } = credential;
      return resolveIdentity((await signInWithApple({ body })).data, givenName ?? '');
    },
  });
}

export function useRegistration() {
  const language = useLanguageStore((state) => state.language);
  const resolveIdentity = useResolveIdentity();
  return useMutation({
    mutationFn: async (body: RegistrationRequest) =>
      resolveIdentity((await registerUser({ body: { ...body, language } })).data),
  });
}
