import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { AdaptersContext, type Adapters } from '@/adapters/adapters-context';
import type { AppleCredential } from '@/adapters/apple-sign-in';
import { signInWithApple } from '@/api';
import { Button } from '@/components/button';
import { ApiError } from '@/services/http/api-error';

import { AppleSignIn } from './apple-sign-in';

jest.mock('@/api', () => ({
  createAppleNonce: async () => ({ data: { nonce: 'server-nonce' } }),
  signInWithApple: jest.fn(),
}));

const CREDENTIAL = { identityToken: 'identity', authorizationCode: 'code', givenName: 'Zoé' };

async function pressAppleButton(credential: AppleCredential | null) {
  const signIn = jest.fn(async () => credential);
  const onResolved = jest.fn();
  const appleSignIn: Adapters['appleSignIn'] = {
    isAvailable: async () => true,
    Button: ({ onPress }) => <Button label="Apple" onPress={onPress} />,
    signIn,
  };
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <AdaptersContext value={{ appleSignIn } as Adapters}>
      <QueryClientProvider client={queryClient}>
        <AppleSignIn onResolved={onResolved} />
      </QueryClientProvider>
    </AdaptersContext>,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Apple' }));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  return { signIn, onResolved };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(signInWithApple)
    .mockReset()
    .mockResolvedValue({ data: { registrationToken: 'token' } } as never);
});

test('Apple receives the nonce of the server', async () => {
  const { signIn } = await pressAppleButton(CREDENTIAL);
  expect(signIn).toHaveBeenCalledWith('server-nonce');
});

test('a new Apple user registers with the given name as a suggestion', async () => {
  const { onResolved } = await pressAppleButton(CREDENTIAL);
  expect(onResolved.mock.calls[0][0]).toEqual({ registrationToken: 'token', suggestedName: 'Zoé' });
});

test('a cancelled Apple prompt sends no credential', async () => {
  await pressAppleButton(null);
  expect(signInWithApple).not.toHaveBeenCalled();
});

test('a refused identity token is explained', async () => {
  jest.mocked(signInWithApple).mockRejectedValue(new ApiError('apple_token_invalid', 422));
  await pressAppleButton(CREDENTIAL);
  expect(await screen.findByText(/Apple n’a pas pu confirmer/)).toBeTruthy();
});
