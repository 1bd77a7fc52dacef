import { omitCoveredMarkers } from './marker-overlap';

function createMarker(id, northKm, isProminent = false) {
  return { id, isProminent, position: { lat: 45 + northKm / 111, lng: 5 } };
}

const RESTOCK_MARKER = createMarker('restock', 0, true);

test.each([
  ['under a restock is omitted', createMarker('store', 0.4), false],
  ['beside a restock is kept', createMarker('store', 0.6), true],
  ['that is selected is kept', createMarker('selected', 0.4), true],
  ['of another restock is kept', createMarker('store', 0.4, true), true],
])('a marker %s', (_, marker, isKept) => {
  const markers = omitCoveredMarkers([RESTOCK_MARKER, marker], 0.5, 'selected');

  expect(markers).toEqual(isKept ? [RESTOCK_MARKER, marker] : [RESTOCK_MARKER]);
});
