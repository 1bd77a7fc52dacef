import { screen } from '@testing-library/react-native';

import { tradesFeature } from '@/services/trades/trades-feature';
import { pressControl, renderSignedIn } from '@/testing/render-signed-in';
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
  return (await renderSignedIn(<OfferScreen />, { responses, features: [tradesFeature] })).respond;
}

test('a refused acceptance names the card that is reserved', async () => {
  const respond = await renderOffer();
  const data = { code: 'offer_copy_reserved', details: { cardId: 'Pikachu' } };
  respond.mockReturnValueOnce({ status: 409, data });

  await pressControl('Accepter');

  expect(screen.getByText(/déjà promise.*Pikachu/)).toBeTruthy();
});

test('the buttons stay disabled until the accepted offer has reloaded', async () => {
  const respond = await renderOffer();
  respond.mockReturnValueOnce({
    data: { id: mockOffer.id, status: 'accepted', revisionNumber: 1 },
  });
  respond.mockReturnValue(new Promise(() => {}));

  await pressControl('Accepter');

  expect(screen.getByLabelText('Refuser')).toBeDisabled();
});
