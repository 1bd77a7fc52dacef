import { onlineManager } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { QueryView } from './query-view';
import type { QueryState } from './stale-banner';
import { Text } from './text';

const TIMEOUT_ERROR = { code: 'timeout' };

function renderQuery(state: Partial<QueryState<string>>, { isOnline = true } = {}) {
  onlineManager.setOnline(isOnline);
  const defaults = { data: undefined, error: null, isPaused: false, dataUpdatedAt: Date.now() };
  const query = { ...defaults, refetch: jest.fn(), ...state };
  render(<QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>);
  return query;
}

test('a loading query shows the skeleton', () => {
  renderQuery({});
  expect(screen.getByRole('progressbar', { name: 'Chargement' })).toBeTruthy();
});

test('a failed query shows its cause, and Retry refetches it', () => {
  const query = renderQuery({ error: TIMEOUT_ERROR });

  fireEvent.press(screen.getByRole('button', { name: 'Réessayer' }));

  expect(screen.getByText(/trop de temps/)).toBeTruthy();
  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('a paused query without data shows the offline state instead of the skeleton', () => {
  renderQuery({ isPaused: true }, { isOnline: false });
  expect(screen.getByText('Vous êtes hors ligne')).toBeTruthy();
});

test('cached data is shown offline with its age', () => {
  renderQuery({ data: 'cached', dataUpdatedAt: Date.now() - 150 * 60_000 }, { isOnline: false });

  expect(screen.getByText('cached')).toBeTruthy();
  expect(screen.getByText('Dernière mise à jour il y a 2 h')).toBeTruthy();
});

test('a failed refresh keeps the data under a banner', () => {
  renderQuery({ data: 'cached', error: TIMEOUT_ERROR });

  expect(screen.getByText('cached')).toBeTruthy();
  expect(screen.getByText('Actualisation impossible')).toBeTruthy();
});

test('fresh data has no banner', () => {
  renderQuery({ data: 'fresh' });
  expect(screen.queryByText(/Dernière mise à jour/)).toBeNull();
});

test('a paused search hides the results of the previous search', () => {
  renderQuery({ data: 'previous', isPlaceholderData: true, isPaused: true }, { isOnline: false });

  expect(screen.queryByText('previous')).toBeNull();
  expect(screen.getByText('Vous êtes hors ligne')).toBeTruthy();
});
