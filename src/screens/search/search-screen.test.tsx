import { fireEvent, screen } from '@testing-library/react-native';

import { listRenderedRows } from '@/testing/profiled-touchable';
import { renderSignedIn, typeText } from '@/testing/render-signed-in';
import { buildCatalogueResponses } from '@/testing/restocks';

import { SearchScreen } from './search-screen';

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('@/components/touchable', () => jest.requireActual('@/testing/profiled-touchable'));

const ROW_PATTERN = /^(Jouets|Hyper|ETB) \w+/;
const FIELD_LABEL = 'Magasin, ville ou produit';

test.each([
  ['jouets be', 'jouets b', 'Jouets Bastille'],
  ['etb ze', 'etb z', 'ETB Zorua'],
])('a keystroke from %j to %j renders only the row that it adds', async (text, nextText, row) => {
  await renderSignedIn(<SearchScreen />, { responses: buildCatalogueResponses() });
  await typeText(FIELD_LABEL, text);

  const rows = await listRenderedRows(ROW_PATTERN, () => typeText(FIELD_LABEL, nextText));

  expect(rows).toEqual([row]);
});

test('a distant store stays listed while the next response is awaited', async () => {
  const responses = { ...buildCatalogueResponses(), '/stores/nearby': [] };
  await renderSignedIn(<SearchScreen />, { responses });
  await typeText(FIELD_LABEL, 'hyper');

  fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), 'hyper b');

  expect(screen.getByText('Hyper Bercy')).toBeOnTheScreen();
});
