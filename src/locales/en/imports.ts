import type { imports as french } from '../fr/imports';

export const imports: typeof french = {
  errors: {},
};
