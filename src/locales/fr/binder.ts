export const binder = {
  errors: {},
};
