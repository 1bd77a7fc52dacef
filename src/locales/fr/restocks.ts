export const restocks = {
  errors: {},
};
