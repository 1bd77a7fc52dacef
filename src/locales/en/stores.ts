import type { stores as french } from '../fr/stores';

export const stores: typeof french = {
  errors: {},
};
