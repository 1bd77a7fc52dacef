import type { outbox as french } from '../fr/outbox';

export const outbox: typeof french = {
  errors: {},
};
