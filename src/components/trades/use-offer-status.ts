import { useTranslation } from 'react-i18next';

import type { OfferView } from '@/api';
import type { Tone } from '@/constants/theme';

import type { IconName } from '../icon';

const APPEARANCES = {
  toAnswer: { tone: 'accent', icon: 'arrow-undo-outline' },
  proposed: { tone: 'blue', icon: 'paper-plane-outline' },
  countered: { tone: 'blue', icon: 'paper-plane-outline' },
  accepted: { tone: 'success', icon: 'checkmark' },
  meeting: { tone: 'success', icon: 'calendar-outline' },
  binderUpdateDue: { tone: 'accent', icon: 'albums-outline' },
  completed: { tone: 'textMuted', icon: 'checkmark-done' },
  declined: { tone: 'textMuted', icon: 'close' },
  cancelled: { tone: 'textMuted', icon: 'close' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function getStatusKey(offer: OfferView): keyof typeof APPEARANCES {
  const { status, allowedActions, meeting } = offer;
  if (offer.isBinderUpdateDue) return 'binderUpdateDue';
  if (allowedActions.includes('accept')) return 'toAnswer';
  return status === 'accepted' && meeting ? 'meeting' : status;
}

/** The props of the badge that shows an offer's status from the user's side. */
export function useOfferStatus(offer: OfferView) {
  const { t } = useTranslation('trades');
  const key = getStatusKey(offer);
  return { label: t(`statuses.${key}`), ...APPEARANCES[key] };
}
