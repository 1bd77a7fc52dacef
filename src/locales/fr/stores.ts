export const stores = {
  errors: {},
};
