import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collector } from '@/api';
import { useAccount } from '@/services/account/account-context';
import { newOfferWrite, offerActionWrite } from '@/services/trades/trade-writes';
import { showToast } from '@/stores/toast-store';

import { convertDraftToTerms, type OfferDraft } from './offer-draft';

export interface CounteredRevision {
  offerId: string;
  revisionNumber: number;
}

/** Sends a new offer or a counter-offer, then leaves the form. */
export function useSendOffer(collector: Collector, countered?: CounteredRevision) {
  const { t } = useTranslation('trades');
  const { outbox } = useAccount();

  const mutation = useMutation({
    mutationFn(draft: OfferDraft) {
      const proposal = { terms: convertDraftToTerms(draft), message: draft.message };
      if (!countered) return outbox.submit(newOfferWrite, { ...proposal, collector });
      const command = { ...proposal, ...countered, action: 'counter' } as const;
      return outbox.submit(offerActionWrite, { ...command, collectorName: collector.displayName });
    },
  });

  const leaveForm = useEffectEvent(() => {
    const outcome = mutation.data;
    if (outcome?.status === 'queued') showToast({ message: t('propose.queued'), tone: 'warning' });
    if (countered) router.dismissTo(`/offers/${countered.offerId}`);
    else if (outcome?.status === 'sent') router.replace(`/offers/${outcome.result.id}`);
    else router.dismissTo('/trades?view=offers');
  });

  // In an effect, so that the form's leave confirmation is already switched off.
  useEffect(() => {
    if (mutation.isSuccess) leaveForm();
  }, [mutation.isSuccess]);

  return mutation;
}
