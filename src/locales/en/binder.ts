import type { binder as french } from '../fr/binder';

export const binder: typeof french = {
  errors: {},
};
