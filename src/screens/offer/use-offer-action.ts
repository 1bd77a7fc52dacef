import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import type { OfferView } from '@/api';
import { useCollectorText } from '@/components/trades/use-collector-text';
import { useOfferErrorMessage } from '@/components/trades/use-offer-error-message';
import { useSubmitWrite } from '@/services/outbox/outbox-hooks';
import { offerActionWrite, type OfferCommand } from '@/services/trades/trade-writes';

const playSuccessHaptic = () => void notificationAsync(NotificationFeedbackType.Success);

/** Sends an action on the displayed revision of `offer` through the outbox. */
export function useOfferAction(offer: OfferView) {
  const { t } = useTranslation(['trades', 'common']);
  const { dialogs } = useAdapters();
  const collectorName = useCollectorText().getName(offer.counterpart);
  const { mutate, isPending, variables, error, reset } = useSubmitWrite(offerActionWrite);
  const errorMessage = useOfferErrorMessage(error, offer.terms);

  function sendCommand(command: OfferCommand, onSuccess?: () => void) {
    const { revisionNumber } = offer.terms;
    mutate({ ...command, offerId: offer.id, revisionNumber, collectorName }, { onSuccess });
  }

  async function confirmAndSend(action: 'decline' | 'cancel' | 'complete') {
    const isConfirmed = await dialogs.confirm({
      title: t(`confirmations.${action}.title`),
      message: t(`confirmations.${action}.message`),
      confirmLabel: t(`confirmations.${action}.confirmLabel`),
      cancelLabel: t('common:actions.back'),
      isDestructive: action !== 'complete',
    });
    if (!isConfirmed) return;
    sendCommand({ action }, action === 'complete' ? playSuccessHaptic : undefined);
  }

  const pendingAction = isPending ? variables.action : null;
  return { sendCommand, confirmAndSend, pendingAction, errorMessage, reset };
}
