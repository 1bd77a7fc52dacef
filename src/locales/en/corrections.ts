import type { corrections as french } from '../fr/corrections';

export const corrections: typeof french = {
  errors: {},
};
