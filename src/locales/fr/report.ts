export const report = {
  errors: {},
};
