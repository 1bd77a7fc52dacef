import i18next from 'i18next';

import {
  submitCorrection,
  suggestProduct,
  suggestStore,
  type CorrectionSummary,
  type NewCorrection,
  type NewProduct,
  type NewStore,
} from '@/api';
import type { WriteDefinition } from '@/services/outbox/write-definition';

import { correctionsQuery } from './correction-queries';

export type CorrectionPayload =
  | { type: 'change'; targetName: string; body: NewCorrection }
  | { type: 'store'; body: NewStore }
  | { type: 'product'; body: NewProduct };

export type CorrectionSubject = Pick<
  CorrectionSummary,
  'targetType' | 'targetName' | 'field' | 'proposedValue'
>;

/** What the server will record for `payload`. */
export function getCorrectionSubject(payload: CorrectionPayload): CorrectionSubject {
  if (payload.type === 'change') return { ...payload.body, targetName: payload.targetName };
  const proposedValue =
    payload.type === 'store' ? (payload.body.street ?? payload.body.url ?? '') : payload.body.type;
  return {
    targetType: payload.type,
    targetName: payload.body.name,
    field: 'creation',
    proposedValue,
  };
}

export const correctionWrite: WriteDefinition<CorrectionPayload, CorrectionSummary> = {
  kind: 'corrections.suggestion',
  async send({ type, body }, options) {
    if (type === 'store') return (await suggestStore({ body, ...options })).data;
    if (type === 'product') return (await suggestProduct({ body, ...options })).data;
    return (await submitCorrection({ body, ...options })).data;
  },
  describe(payload) {
    const { targetName, field } = getCorrectionSubject(payload);
    const fieldLabel = i18next.t(`corrections:fields.${field}`);
    return {
      title: targetName,
      detail: i18next.t('corrections:outboxDetail', { field: fieldLabel }),
    };
  },
  onSent(queryClient, correction) {
    const { queryKey } = correctionsQuery;
    queryClient.setQueryData(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => {
            const items = page.items.filter(({ id }) => id !== correction.id);
            return { ...page, items: index === 0 ? [correction, ...items] : items };
          }),
        },
    );
    void queryClient.invalidateQueries({ queryKey });
  },
};
