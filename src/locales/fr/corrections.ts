export const corrections = {
  errors: {},
};
