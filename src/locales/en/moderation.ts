import type { moderation as french } from '../fr/moderation';

export const moderation: typeof french = {
  errors: {},
};
