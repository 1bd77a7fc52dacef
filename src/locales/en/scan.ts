import type { scan as french } from '../fr/scan';

export const scan: typeof french = {
  errors: {},
};
