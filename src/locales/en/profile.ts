import type { profile as french } from '../fr/profile';

export const profile: typeof french = {
  errors: {},
};
