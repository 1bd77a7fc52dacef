export const trades = {
  errors: {},
};
