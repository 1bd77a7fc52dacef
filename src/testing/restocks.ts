import type { Restock } from '@/api';

export const HOME = { lat: 45.76, lng: 4.85 };

export function createUuid(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildProduct(fields = {}) {
  return {
    id: createUuid(900),
    name: 'ETB Règne Delta',
    type: 'etb' as const,
    setName: 'Règne Delta',
    rrpEur: '50.00',
    rrpEstimated: false,
    priceEur: null,
    gapPercent: null,
    ...fields,
  };
}

export function buildStore(fields = {}) {
  return {
    id: createUuid(800),
    name: 'Jouets Bellecour',
    kind: 'toy' as const,
    country: 'FR' as const,
    address: '12 rue de la Charité, 69002 Lyon',
    ...HOME,
    urlVerified: false,
    verifiedPublic: false,
    distanceKm: 0,
    ...fields,
  };
}

/** A restock made `minutesAgo` minutes ago, whose id derives from that number. */
export function buildRestock(minutesAgo: number, fields = {}): Restock {
  const createdAt = Date.now() - minutesAgo * 60_000;
  return {
    id: createUuid(minutesAgo),
    store: buildStore(),
    products: [buildProduct()],
    level: 'many',
    purchaseMode: null,
    url: null,
    createdAt: new Date(createdAt).toISOString(),
    expiresAt: new Date(createdAt + 6 * 3_600_000).toISOString(),
    confirmationCount: 0,
    lastConfirmedAt: null,
    soldOut: false,
    isOwn: false,
    ownVote: null,
    ...fields,
  };
}

/** A restock at the store "Store <minutesAgo>". */
export function buildNamedRestock(minutesAgo: number): Restock {
  return buildRestock(minutesAgo, { store: buildStore({ name: `Store ${minutesAgo}` }) });
}

/** The API's responses for three stores and three products, of which two names start alike. */
export function buildCatalogueResponses() {
  const stores = ['Jouets Bellecour', 'Jouets Bastille', 'Hyper Bercy'].map((name, index) =>
    buildStore({ id: createUuid(800 + index), name, address: '' }),
  );
  const products = ['ETB Zenith', 'ETB Zorua', 'ETB Nuit'].map((name, index) =>
    buildProduct({
      id: createUuid(900 + index),
      name,
      setName: null,
      releaseDate: null,
      ean: null,
    }),
  );
  return {
    '/products': products,
    '/stores/nearby': stores,
    '/stores/search': (parameters) =>
      stores.filter(({ name }) => name.toLowerCase().includes(parameters.get('query'))),
  };
}
