export const alerts = {
  channelName: 'Alertes',
  errors: {},
};
