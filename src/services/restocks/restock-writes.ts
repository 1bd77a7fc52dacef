import i18next from 'i18next';

import { createReport, createVote, type ReportResult, type Restock, type VoteKind } from '@/api';
import type { WriteDefinition } from '@/services/outbox/write-definition';

import { receiveRestock } from './live-restocks';
import { updateRestock } from './restock-cache';

/** Holds the names too, so that the feed can show a report that the server has not seen. */
export type ReportPayload = Pick<
  Restock,
  'id' | 'store' | 'products' | 'level' | 'purchaseMode' | 'url' | 'createdAt'
>;

export interface VotePayload {
  reportId: string;
  storeName: string;
  kind: VoteKind;
  createdAt: string;
}

export const reportWrite: WriteDefinition<ReportPayload, ReportResult> = {
  kind: 'restocks.report',
  async send({ store, products, ...fields }, options) {
    const body = {
      ...fields,
      storeId: store.id,
      products: products.map(({ id, priceEur }) => ({ productId: id, priceEur })),
    };
    return (await createReport({ body, ...options })).data;
  },
  describe: ({ store, products }) => ({
    title: i18next.t('restocks:writes.report', { storeName: store.name }),
    detail: products.map((product) => product.name).join(', '),
  }),
  onSent(queryClient, { created, confirmed }) {
    for (const restock of created ? [created, ...confirmed] : confirmed) {
      receiveRestock(queryClient, restock);
      // The broadcast copy, which can arrive first, lacks the author's own fields.
      updateRestock(queryClient, restock);
    }
  },
};

export const voteWrite: WriteDefinition<VotePayload, Restock> = {
  kind: 'restocks.vote',
  async send({ reportId, kind, createdAt }, options) {
    const body = { kind, createdAt };
    return (await createVote({ path: { report_id: reportId }, body, ...options })).data;
  },
  describe: ({ kind, storeName }) => ({
    title: i18next.t(`restocks:writes.${kind}`),
    detail: storeName,
  }),
  onSent: updateRestock,
};
