import type { restocks as french } from '../fr/restocks';

export const restocks: typeof french = {
  errors: {},
};
