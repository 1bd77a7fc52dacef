import type { AvailableCopy, Collector, OfferView, ThreadMessage } from '@/api';

import { buildCard } from './cards';
import { createUuid } from './restocks';

export function buildCollector(index: number, displayName: string): Collector {
  return { id: createUuid(index), displayName, completedTradeCount: 0, distanceKm: 2 };
}

export function buildCopy(name: string): AvailableCopy {
  return {
    card: buildCard({ id: name, nameFr: name, nameEn: name }),
    variant: 'normal',
    condition: 'NM',
    language: 'fr',
    grade: '',
    quantity: 1,
    isWanted: true,
    maxPriceEur: null,
  };
}

/** An offer that awaits the user's answer. It has the id of its counterpart. */
export function buildOffer(counterpart: Collector, fields: Partial<OfferView> = {}): OfferView {
  return {
    id: counterpart.id,
    status: 'proposed',
    counterpart,
    terms: { revisionNumber: 1, give: [buildCopy('Pikachu')], receive: [], cashEur: '-5.00' },
    meeting: null,
    allowedActions: ['counter', 'accept', 'decline', 'send_message'],
    isBinderUpdateDue: false,
    unreadCount: 0,
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}

/** The parties alternate, starting with the counterpart. */
export function buildMessage(offerId: string, sequence: number): ThreadMessage {
  return {
    id: createUuid(sequence),
    offerId,
    sequence,
    kind: 'text',
    isMine: sequence % 2 === 0,
    body: `Message ${sequence}`,
    clientId: null,
    terms: null,
    meeting: null,
    sentAt: new Date().toISOString(),
  };
}
