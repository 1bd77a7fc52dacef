import type { trades as french } from '../fr/trades';

export const trades: typeof french = {
  errors: {},
};
