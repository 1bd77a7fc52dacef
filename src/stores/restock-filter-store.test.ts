import {
  clearFilters,
  DEFAULT_FILTERS,
  updateFilters,
  useRestockFilterStore,
} from './restock-filter-store';

const getFilters = () => useRestockFilterStore.getState().filters;

beforeEach(() => updateFilters(DEFAULT_FILTERS));

test('a purchase mode replaces the store kinds, which would exclude it', () => {
  updateFilters({ storeKinds: ['toy'] });

  updateFilters({ purchaseModes: ['raffle'] });

  expect(getFilters()).toMatchObject({
    channel: 'online',
    storeKinds: [],
    purchaseModes: ['raffle'],
  });
});

test('clearing the filters keeps the radius', () => {
  updateFilters({ radiusKm: 50, productTypes: ['etb'], followedOnly: true });

  clearFilters();

  expect(getFilters()).toEqual({ ...DEFAULT_FILTERS, radiusKm: 50 });
});
