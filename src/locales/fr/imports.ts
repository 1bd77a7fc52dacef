export const imports = {
  errors: {},
};
