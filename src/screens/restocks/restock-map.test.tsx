import { act, screen } from '@testing-library/react-native';

import { getBoundsAround } from '@/lib/distance';
import { DEFAULT_FILTERS } from '@/stores/restock-filter-store';
import { advanceTime, renderSignedIn } from '@/testing/render-signed-in';
import { createUuid, HOME } from '@/testing/restocks';

import { RestockMap } from './restock-map';

jest.mock('expo-router', () => ({ router: {} }));

function buildMapStore(index, isRestocked) {
  const restockId = isRestocked ? createUuid(index + 100) : null;
  return { id: createUuid(index), name: `Store ${index}`, kind: 'toy', ...HOME, restockId };
}

/** Shows 6 km around three stores in one building, of which two are restocked. */
async function renderMap() {
  const MapView = jest.fn(() => null);
  const stores = [buildMapStore(1, true), buildMapStore(2, true), buildMapStore(3, false)];
  const { respond } = await renderSignedIn(<RestockMap filters={DEFAULT_FILTERS} radiusKm={10} />, {
    adapters: { map: { View: MapView } },
    responses: {
      '/map': { stores, clusters: [] },
      '/restocks': { items: [], nextCursor: null },
    },
  });
  const getMapProps = () => MapView.mock.lastCall[0];

  async function sendMapEvent(callbackName, value) {
    act(() => getMapProps()[callbackName](value));
    await advanceTime();
  }
  await sendMapEvent('onBoundsChange', getBoundsAround(HOME, 3));
  return { respond, getMapProps, sendMapEvent };
}

test('restocked stores that overlap share one pin, which hides the other stores', async () => {
  const { getMapProps } = await renderMap();

  expect(getMapProps().markers).toMatchObject([{ accessibilityLabel: '2 arrivages' }]);
});

test('a cluster under a restock pin is hidden', async () => {
  const { getMapProps } = await renderMap();

  expect(getMapProps().describeCluster([], HOME)).toBeNull();
});

test('each press on a shared pin selects its next store', async () => {
  const { sendMapEvent } = await renderMap();

  await sendMapEvent('onMarkerPress', createUuid(1));
  await sendMapEvent('onMarkerPress', createUuid(1));

  expect(screen.getByText('Store 2')).toBeOnTheScreen();
});

test('a short pan neither sends a request nor rebuilds the markers', async () => {
  const { respond, getMapProps, sendMapEvent } = await renderMap();
  const { markers } = getMapProps();
  respond.mockClear();

  await sendMapEvent('onBoundsChange', getBoundsAround({ ...HOME, lat: HOME.lat + 0.004 }, 3));

  expect(respond).not.toHaveBeenCalled();
  expect(getMapProps().markers).toBe(markers);
});
