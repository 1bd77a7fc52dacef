import type { outbox as french } from '../fr/outbox';

export const outbox: typeof french = {
  overline: 'Sync',
  title: 'Outbox',
  emptyTitle: 'Nothing waiting to send',
  emptyMessage:
    'When you’re offline, your reports and changes wait here and are sent automatically.',
  emptyAction: 'See restocks',
  offlineTitle: 'Offline',
  offlineMessage: 'Everything will be sent in order once you’re back online.',
  backoffTitle: 'Server unreachable',
  backoffMessage: 'The app will try again automatically.',
  sending: 'Sending',
  discard: {
    action: 'Discard',
    title: 'Discard this item?',
    message: '“{{title}}” won’t be sent.',
    cancel: 'Keep',
  },
  refused: 'Something couldn’t be sent.',
  showRefused: 'View',
  signOut: {
    title: 'Sign out?',
    message_one: '{{count}} item hasn’t been sent yet. It will be lost.',
    message_other: '{{count, integer}} items haven’t been sent yet. They will be lost.',
    confirm: 'Sign out',
    cancel: 'Cancel',
  },
  errors: {},
};
