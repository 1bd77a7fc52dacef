import { act, renderHook } from '@testing-library/react-native';

import '@/locales/i18n';
import { setLanguage } from '@/stores/language-store';

import { useFormat } from './use-format';
import { useNow } from './use-now';

const MINUTE_MS = 60_000;
const NOW = new Date(2027, 0, 10, 15, 0).getTime();

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

type Formatters = ReturnType<typeof useFormat>;

test.each<[string, string, (formatters: Formatters) => string]>([
  ['1 284,50 €', '€1,284.50', (f) => f.formatMoney(128_450)],
  ['345 €', '€345', (f) => f.formatMoney('345.00')],
  ['−0,05 €', '−€0.05', (f) => f.formatMoney(-5)],
  ['—', '—', (f) => f.formatMoney(null)],
  ['+20 %', '+20%', (f) => f.formatGap(20)],
  ['−7 %', '−7%', (f) => f.formatGap(-7)],
  ['0 %', '0%', (f) => f.formatGap(0)],
  ['0,1 km', '0.1 km', (f) => f.formatDistance(0.01)],
  ['1,2 km', '1.2 km', (f) => f.formatDistance(1.24)],
  ['10 km', '10 km', (f) => f.formatDistance(9.97)],
  ['~1 km', '~1 km', (f) => f.formatBlurredDistance(0)],
  ['~3 km', '~3 km', (f) => f.formatBlurredDistance(2.1)],
  ['à l’instant', 'just now', (f) => f.formatTimeAgo(NOW + MINUTE_MS, NOW)],
  ['59 min', '59 min', (f) => f.formatAge(NOW - 59 * MINUTE_MS, NOW)],
  ['il y a 1 h', '1 h ago', (f) => f.formatTimeAgo(NOW - 60 * MINUTE_MS, NOW)],
  ['1 j', '1 d', (f) => f.formatAge(NOW - 24 * 60 * MINUTE_MS, NOW)],
  ['9 janv.', '9 Jan', (f) => f.formatDate(new Date(2027, 0, 9))],
  ['31 déc. 2026', '31 Dec 2026', (f) => f.formatDate(new Date(2026, 11, 31))],
  ['Hier', 'Yesterday', (f) => f.formatDay(new Date(2027, 0, 9, 23, 59), NOW)],
  ['7 h 30', '07:30', (f) => f.formatClockTime('07:30:00')],
  ['Dimanche 10 janv. à 15 h', 'Sunday 10 Jan at 15:00', (f) => f.formatDateTime(NOW)],
])('formats "%s" in French and "%s" in English', (french, english, format) => {
  const { result } = renderHook(useFormat);

  const texts = (['fr', 'en'] as const).map((language) => {
    act(() => setLanguage(language));
    return format(result.current).replaceAll('\u00A0', ' ');
  });

  expect(texts).toEqual([french, english]);
});

test('useNow advances every minute', () => {
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(result.current).toBe(NOW + MINUTE_MS);
});
