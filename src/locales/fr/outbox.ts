export const outbox = {
  overline: 'Synchronisation',
  title: 'Envois en attente',
  emptyTitle: 'Tout est envoyé',
  emptyMessage:
    'Sans réseau, vos signalements et vos modifications attendent ici, puis partent seuls.',
  emptyAction: 'Voir les arrivages',
  offlineTitle: 'Hors ligne',
  offlineMessage: 'Tout partira dans l’ordre dès le retour du réseau.',
  backoffTitle: 'Serveur injoignable',
  backoffMessage: 'Un nouvel essai aura lieu automatiquement.',
  sending: 'Envoi en cours',
  discard: {
    action: 'Abandonner',
    title: 'Abandonner cet envoi ?',
    message: '« {{title}} » ne sera pas envoyé.',
    cancel: 'Conserver',
  },
  refused: 'Un envoi a été refusé.',
  showRefused: 'Voir',
  signOut: {
    title: 'Se déconnecter ?',
    message_one: '{{count}} envoi n’est pas encore parti. Il sera perdu.',
    message_other: '{{count, integer}} envois ne sont pas encore partis. Ils seront perdus.',
    confirm: 'Se déconnecter',
    cancel: 'Annuler',
  },
  errors: {},
};
