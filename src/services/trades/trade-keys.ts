import type { Direction } from '@/api';

export const tradeKeys = {
  all: ['trades'] as const,
  /** The prefix of everything that depends on the user's own binder and wants. */
  discovery: ['trades', 'discovery'] as const,
  matches: ['trades', 'discovery', 'matches'] as const,
  nearbyCollectors: (cardId: string) => ['trades', 'nearby-collectors', cardId] as const,
  options: (collectorId: string, cardId?: string) =>
    ['trades', 'discovery', 'options', collectorId, cardId ?? null] as const,
  copies: (collectorId: string, direction: Direction, query: string) =>
    ['trades', 'discovery', 'copies', collectorId, direction, query] as const,
  /** The list of offers and its counts. */
  inbox: ['trades', 'inbox'] as const,
  offers: ['trades', 'inbox', 'offers'] as const,
  counts: ['trades', 'inbox', 'counts'] as const,
  offer: (offerId: string) => ['trades', 'offer', offerId] as const,
  thread: (offerId: string) => ['trades', 'thread', offerId] as const,
  meetingPlaces: ['trades', 'meeting-places'] as const,
  meetingCandidates: ['trades', 'meeting-candidates'] as const,
  blockedUsers: ['trades', 'blocked-users'] as const,
};
