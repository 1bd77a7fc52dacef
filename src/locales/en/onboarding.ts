import type { onboarding as french } from '../fr/onboarding';

export const onboarding: typeof french = {
  errors: {},
};
