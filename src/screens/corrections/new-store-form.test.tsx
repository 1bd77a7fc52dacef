import { act, screen } from '@testing-library/react-native';

import { getBoundsAround } from '@/lib/distance';
import { correctionsFeature } from '@/services/corrections/corrections-feature';
import { pressControl, renderSignedIn, typeText } from '@/testing/render-signed-in';
import { HOME } from '@/testing/restocks';

import { NewStoreForm } from './new-store-form';

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('@/hooks/use-leave-confirmation', () => ({ useLeaveConfirmation: () => {} }));

const STORE_POSITION = { lat: 45.75, lng: 4.875 };
const CONFIRM_LABEL = 'Le magasin est ici';

async function openMap() {
  const MapView = jest.fn(() => null);
  const { respond } = await renderSignedIn(<NewStoreForm initialName="La Guilde" />, {
    features: [correctionsFeature],
    adapters: { map: { isAvailable: true, View: MapView } },
    responses: { '/places': [{ country: 'FR', postcode: '69003', name: 'Lyon', position: HOME }] },
  });
  await pressControl('France');
  await typeText('Numéro et rue', '8 rue Paul Bert');
  await typeText('Code postal', '69003');
  await pressControl(/^Placer sur la carte/);

  return {
    pinStore() {
      act(() => MapView.mock.lastCall[0].onBoundsChange(getBoundsAround(STORE_POSITION, 0.2)));
      return pressControl(CONFIRM_LABEL);
    },
    async submitForm() {
      await pressControl('Envoyer la suggestion');
      return JSON.parse(respond.mock.lastCall[0].data);
    },
  };
}

test('a pin cannot be confirmed before the map shows streets', async () => {
  await openMap();

  expect(screen.getByLabelText(CONFIRM_LABEL)).toBeDisabled();
});

test('the centre of the map is sent as the position of the store', async () => {
  const { pinStore, submitForm } = await openMap();

  await pinStore();

  expect((await submitForm()).position).toEqual({
    lat: expect.closeTo(STORE_POSITION.lat, 5),
    lng: expect.closeTo(STORE_POSITION.lng, 5),
  });
});

test('a new postcode removes the pin', async () => {
  const { pinStore, submitForm } = await openMap();
  await pinStore();

  await typeText('Code postal', '69007');

  expect(await submitForm()).toMatchObject({ postcode: '69007', position: null });
});

test('another country removes the pin', async () => {
  const { pinStore, submitForm } = await openMap();
  await pinStore();

  await pressControl('Belgique');

  expect(await submitForm()).toMatchObject({ country: 'BE', position: null });
});
