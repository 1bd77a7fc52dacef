import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AccountContext } from '@/services/account/account-context';
import { tradesFeature } from '@/services/trades/trades-feature';
import { stubTransport } from '@/testing/stub-transport';
import { openTestAccount } from '@/testing/test-account';

import { Composer } from './composer';

jest.mock('@/hooks/use-leave-confirmation', () => ({ useLeaveConfirmation: () => {} }));

beforeEach(() => jest.useFakeTimers());

const flushPromises = () => act(() => jest.advanceTimersByTimeAsync(0));

async function sendRefusedMessage(body: string) {
  stubTransport(() => ({ status: 409, data: { code: 'offer_status_conflict' } }));
  const account = await openTestAccount([tradesFeature]);
  render(
    <AccountContext value={account}>
      <Composer offerId={crypto.randomUUID()} collectorName="Camille" />
    </AccountContext>,
  );
  fireEvent.changeText(screen.getByLabelText('Votre message'), body);
  fireEvent.press(screen.getByLabelText('Envoyer le message'));
  return account.outbox;
}

test('a refused message returns to the field', async () => {
  await sendRefusedMessage('À samedi');

  await flushPromises();

  expect(screen.getByLabelText('Votre message')).toHaveDisplayValue('À samedi');
});

test('a message refused after the user has left stays in the outbox', async () => {
  const outbox = await sendRefusedMessage('À samedi');

  screen.unmount();
  await flushPromises();

  expect(outbox.store.getState().writes).toMatchObject([
    { payload: { body: 'À samedi' }, failure: { code: 'offer_status_conflict' } },
  ]);
});
