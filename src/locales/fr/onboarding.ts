export const onboarding = {
  errors: {},
};
