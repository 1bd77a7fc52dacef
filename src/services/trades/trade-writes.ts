import { t } from 'i18next';

import {
  acceptOffer,
  cancelOffer,
  completeOffer,
  counterOffer,
  createOffer,
  declineOffer,
  sendMessage,
  setMeeting,
  type Collector,
  type MeetingInput,
  type OfferReceipt,
  type Terms,
  type ThreadMessage,
  type TradeCopy,
} from '@/api';
import type { WriteDefinition, WriteRequestOptions } from '@/services/outbox/write-definition';

import { refreshOffer } from './offer-queries';
import { receiveMessage } from './thread-queries';

export type OfferTerms = Omit<Terms, 'revisionNumber'>;

interface Proposal {
  /** Whole copies rather than lines, so that a pending offer can show its cards. */
  terms: OfferTerms;
  message: string;
}

export interface NewOfferPayload extends Proposal {
  collector: Collector;
}

export type OfferCommand =
  | { action: 'accept' | 'decline' | 'cancel' | 'complete' }
  | { action: 'set_meeting'; meeting: MeetingInput }
  | ({ action: 'counter' } & Proposal);

export type OfferActionPayload = OfferCommand & {
  offerId: string;
  /** The revision that the user was looking at. */
  revisionNumber: number;
  collectorName: string;
};

export interface MessagePayload {
  offerId: string;
  collectorName: string;
  clientId: string;
  body: string;
}

function buildTermsBody({ terms, message }: Proposal) {
  const buildLine = ({ card, variant, condition, language, grade, quantity }: TradeCopy) => ({
    cardId: card.id,
    ...{ variant, condition, language, grade, quantity },
  });
  return {
    give: terms.give.map(buildLine),
    receive: terms.receive.map(buildLine),
    cashEur: terms.cashEur,
    message: message.trim() || null,
  };
}

function sendOfferAction(payload: OfferActionPayload, options: WriteRequestOptions) {
  const request = { path: { offer_id: payload.offerId }, ...options };
  const revision = { revisionNumber: payload.revisionNumber };
  switch (payload.action) {
    case 'accept':
      return acceptOffer({ ...request, body: revision });
    case 'decline':
      return declineOffer({ ...request, body: revision });
    case 'counter':
      return counterOffer({ ...request, body: { ...revision, ...buildTermsBody(payload) } });
    case 'cancel':
      return cancelOffer(request);
    case 'set_meeting':
      return setMeeting({ ...request, body: payload.meeting });
    case 'complete':
      return completeOffer(request);
  }
}

export const newOfferWrite: WriteDefinition<NewOfferPayload, OfferReceipt> = {
  kind: 'trades.offer',
  async send(payload, options) {
    const body = { recipientId: payload.collector.id, ...buildTermsBody(payload) };
    return (await createOffer({ body, ...options })).data;
  },
  describe: ({ collector }) => ({
    title: t('writes.offer', { ns: 'trades' }),
    detail: collector.displayName,
  }),
  onSent: (queryClient, receipt) => void refreshOffer(queryClient, receipt.id),
};

export const offerActionWrite: WriteDefinition<OfferActionPayload, OfferReceipt> = {
  kind: 'trades.offer-action',
  send: async (payload, options) => (await sendOfferAction(payload, options)).data,
  describe: ({ action, collectorName }) => ({
    title: t(`writes.${action}`, { ns: 'trades' }),
    detail: collectorName,
  }),
  onSent: (queryClient, receipt) => void refreshOffer(queryClient, receipt.id),
  // A refusal usually means that the offer has changed.
  onDiscarded: (queryClient, { offerId }) => void refreshOffer(queryClient, offerId),
};

export const messageWrite: WriteDefinition<MessagePayload, ThreadMessage> = {
  kind: 'trades.message',
  send: async ({ offerId, body, clientId }, options) =>
    (await sendMessage({ path: { offer_id: offerId }, body: { body, clientId }, ...options })).data,
  describe: ({ collectorName, body }) => ({
    title: t('writes.message', { ns: 'trades', name: collectorName }),
    detail: body,
  }),
  onSent: (queryClient, message) => void receiveMessage(queryClient, message),
};
