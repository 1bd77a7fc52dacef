import type { outbox as french } from '../fr/outbox';

export const outbox: typeof french = {
  overline: 'Sync',
  title: 'Outbox',
  emptyTitle: 'Everything is sent',
  emptyMessage: 'With no signal, your reports and changes wait here, then go out on their own.',
  emptyAction: 'See restocks',
  offlineTitle: 'Offline',
  offlineMessage: 'Everything goes out in order once you are back online.',
  backoffTitle: 'Server unreachable',
  backoffMessage: 'The app will try again automatically.',
  sending: 'Sending',
  discard: {
    action: 'Discard',
    title: 'Discard this item?',
    message: '“{{title}}” will not be sent.',
    cancel: 'Keep',
  },
  refused: 'An item was refused.',
  showRefused: 'View',
  signOut: {
    title: 'Sign out?',
    message_one: '{{count}} item has not been sent yet. It will be lost.',
    message_other: '{{count, integer}} items have not been sent yet. They will be lost.',
    confirm: 'Sign out',
    cancel: 'Cancel',
  },
  errors: {},
};
