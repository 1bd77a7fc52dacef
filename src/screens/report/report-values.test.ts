import { buildProduct, buildStore } from '@/testing/restocks';

import { buildReportPayload, createReportValues, validateReport } from './report-values';

const ONLINE_FIELDS = { channel: 'online', purchaseMode: 'raffle' };

function buildValues({ priceText = '', ...fields } = {}) {
  const entries = [{ product: buildProduct(), priceText }];
  return { ...createReportValues(buildStore()), entries, level: 'few', ...fields };
}

const buildPayload = (fields) => buildReportPayload(buildValues(fields), 'id', new Date());

test('an empty form lacks a store, a product and a level', () => {
  expect(Object.keys(validateReport(createReportValues(null)))).toEqual([
    'store',
    'entries',
    'level',
  ]);
});

test.each(['0,49', '2 000,01', 'abc'])('the price %j is refused', (priceText) => {
  expect(validateReport(buildValues({ priceText }))).toEqual({ entries: 'priceInvalid' });
});

test.each(['javascript:alert(1)', 'boosterie', 'https://'])('the URL %j is refused', (url) => {
  expect(validateReport(buildValues({ ...ONLINE_FIELDS, url }))).toEqual({ url: 'urlInvalid' });
});

test('a typed price becomes a decimal string with its gap', () => {
  expect(buildPayload({ priceText: '60 €' }).products).toMatchObject([
    { priceEur: '60.00', gapPercent: 20 },
  ]);
});

test('a URL without a scheme becomes HTTPS', () => {
  expect(buildPayload({ ...ONLINE_FIELDS, url: ' shop.example/etb ' }).url).toBe(
    'https://shop.example/etb',
  );
});

test('the hidden online fields are not sent for a store', () => {
  expect(buildPayload({ purchaseMode: 'raffle', url: 'shop.example' })).toMatchObject({
    purchaseMode: null,
    url: null,
  });
});
