import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AdaptersContext } from '@/adapters/adapters-context';
import { AccountContext } from '@/services/account/account-context';
import { currentUserQuery } from '@/services/users/current-user';

import { HOME } from './restocks';
import { stubTransport } from './stub-transport';
import { createTestAdapters, openTestAccount } from './test-account';

const USER = {
  home: { name: 'Lyon', position: HOME },
  alertRadiusKm: 10,
  canUseGeolocation: false,
};

afterEach(() => jest.useRealTimers());

/** In several steps, because React flushes the effects that start the next timer after each. */
export async function advanceTime(milliseconds = 400): Promise<void> {
  for (let step = 0; step < 4; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 4));
  }
}

export function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  return advanceTime();
}

export function pressControl(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByLabelText(name));
  return advanceTime();
}

/**
 * Renders `element` in a real account, on fake timers. `responses` maps a path to its response
 * body, or to a function of the query parameters that returns it.
 */
export async function renderSignedIn(element, { responses, features = [], adapters = {} }) {
  const account = await openTestAccount(features, { adapters: createTestAdapters(adapters) });
  jest.useFakeTimers();
  const respond = jest.fn(({ url }) => {
    const { pathname, searchParams } = new URL(url);
    const response = responses[pathname];
    if (!response) return { status: 404, data: { code: 'not_found' } };
    return { data: typeof response === 'function' ? response(searchParams) : response };
  });
  stubTransport(respond);
  account.queryClient.setQueryDefaults(currentUserQuery.queryKey, { staleTime: Infinity });
  account.queryClient.setQueryData(currentUserQuery.queryKey, USER);

  render(
    <AdaptersContext value={account.adapters}>
      <AccountContext value={account}>
        <QueryClientProvider client={account.queryClient}>{element}</QueryClientProvider>
      </AccountContext>
    </AdaptersContext>,
  );
  await advanceTime();

  async function receiveEvent(event) {
    features.forEach((feature) => feature.handleEvent(event, account));
    await advanceTime();
  }
  return { respond, receiveEvent };
}
