import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/use-error-message';
import { toApiError } from '@/services/http/api-error';
import type { Swap } from '@/services/trades/offer-values';

import { useCardText } from '../cards/use-card-text';

/** The message of a refusal, followed by the name of the card of `swap` that caused it. */
export function useOfferErrorMessage(error: Error | null, { give, receive }: Swap): string | null {
  const { t } = useTranslation('trades');
  const getErrorMessage = useErrorMessage();
  const { getName } = useCardText();
  if (!error) return null;

  const { cardId } = toApiError(error).details;
  const copy = [...give, ...receive].find(({ card }) => card.id === cardId);
  const message = getErrorMessage(error);
  return copy ? t('refusedCard', { message, name: getName(copy.card) }) : message;
}
