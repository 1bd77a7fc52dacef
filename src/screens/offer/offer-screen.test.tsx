import { screen } from '@testing-library/react-native';

import { tradesFeature } from '@/services/trades/trades-feature';
import { advanceTime, pressControl, renderSignedIn } from '@/testing/render-signed-in';
import { buildCollector, buildOffer } from '@/testing/trades';

import { OfferScreen } from './offer-screen';

const mockOffer = buildOffer(buildCollector(1, 'Camille'));

jest.mock('@/components/sheet', () => ({ Sheet: () => null }));
jest.mock('@/hooks/use-leave-confirmation');
jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({ id: mockOffer.id }),
  useIsFocused: () => true,
}));

async function renderOffer() {
  const responses = { [`/offers/${mockOffer.id}`]: mockOffer };
  return renderSignedIn(<OfferScreen />, { responses, features: [tradesFeature] });
}

test('a refused acceptance names the card that is reserved', async () => {
  const { respond } = await renderOffer();
  const data = { code: 'offer_copy_reserved', details: { cardId: 'Pikachu' } };
  respond.mockReturnValueOnce({ status: 409, data });

  await pressControl('Accepter');

  expect(screen.getByText(/déjà promise.*Pikachu/)).toBeTruthy();
});

test('the buttons are disabled when the accepted offer starts to reload', async () => {
  const { respond } = await renderOffer();
  respond.mockReturnValueOnce({
    data: { id: mockOffer.id, status: 'accepted', revisionNumber: 1 },
  });
  respond.mockReturnValue(new Promise(() => {}));

  await pressControl('Accepter');

  expect(screen.getByLabelText('Refuser')).toBeDisabled();
});

test('a slow reload does not keep the buttons disabled', async () => {
  const { respond, receiveEvent } = await renderOffer();
  respond.mockReturnValue(new Promise(() => {}));
  await receiveEvent({ type: 'offer:updated', offerId: mockOffer.id, status: mockOffer.status });

  await advanceTime(2_000);

  expect(screen.getByLabelText('Refuser')).toBeEnabled();
});
