import { screen } from '@testing-library/react-native';

import { listRenderedRows } from '@/testing/profiled-touchable';
import { pressControl, renderSignedIn, typeText } from '@/testing/render-signed-in';
import { buildCatalogueResponses } from '@/testing/restocks';

import { ReportForm } from './report-form';

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('@/hooks/use-leave-confirmation', () => ({ useLeaveConfirmation: () => {} }));
jest.mock('@/components/sheet', () => ({
  ...jest.requireActual('@/components/sheet'),
  Sheet: ({ visible, children }) => visible && children,
}));
jest.mock('@/components/touchable', () => jest.requireActual('@/testing/profiled-touchable'));

const ROW_PATTERN = /^(Jouets|Hyper|ETB) \w+/;

const renderForm = () =>
  renderSignedIn(<ReportForm initialStore={null} />, { responses: buildCatalogueResponses() });

test.each([
  ['magasin', 'Nom, ville ou code postal', 'jouets be', 'Jouets Bastille'],
  ['produit', 'Rechercher un produit', 'etb ze', 'ETB Zorua'],
])('a keystroke in the %s picker renders only the row that it adds', async (...parameters) => {
  const [subject, fieldLabel, text, expectedRow] = parameters;
  await renderForm();
  await pressControl(`Chercher un autre ${subject}`);
  await typeText(fieldLabel, text);

  const rows = await listRenderedRows(ROW_PATTERN, () => typeText(fieldLabel, text.slice(0, -1)));

  expect(rows).toEqual([expectedRow]);
});

test('a keystroke in a price re-renders only the row of its product', async () => {
  await renderForm();
  await pressControl(/^ETB Zenith/);

  const rows = await listRenderedRows(ROW_PATTERN, () => typeText(/^Prix vu/, '5'));

  expect(rows).toEqual(['ETB Zenith']);
});

test('a product that is checked again gets its price back', async () => {
  await renderForm();
  await pressControl(/^ETB Zenith/);
  await typeText(/^Prix vu/, '59,99');

  await pressControl(/^ETB Zenith/);
  await pressControl(/^ETB Zenith/);

  expect(screen.getByLabelText(/^Prix vu/)).toHaveDisplayValue('59,99');
});
