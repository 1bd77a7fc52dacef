import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { OfferStatus, OfferView } from '@/api';
import { Badge } from '@/components/badge';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { StepIndicator } from '@/components/step-indicator';
import { Text } from '@/components/text';
import { MeetingLine } from '@/components/trades/meeting-line';
import { TermsPreview } from '@/components/trades/terms-preview';
import { useCollectorText } from '@/components/trades/use-collector-text';
import { useOfferStatus } from '@/components/trades/use-offer-status';
import { useTermsText } from '@/components/trades/use-terms-text';

const STEPS = ['proposed', 'accepted', 'meeting', 'completed'] as const;
const STEP_INDEXES: Partial<Record<OfferStatus, number>> = {
  proposed: 0,
  countered: 0,
  accepted: STEPS.indexOf('meeting'),
  completed: STEPS.length,
};
/** Below this height, in units of the font scale, the thumbnails would leave no room for messages. */
const MIN_HEIGHT_FOR_THUMBNAILS = 660;

export function PinnedOffer({ offer, onPress }: { offer: OfferView; onPress: () => void }) {
  const { t } = useTranslation('trades');
  const { height, fontScale } = useWindowDimensions();
  const status = useOfferStatus(offer);
  const name = useCollectorText().getName(offer.counterpart);
  const summary = useTermsText(name).formatTerms(offer.terms);
  const isTall = height / fontScale >= MIN_HEIGHT_FOR_THUMBNAILS;
  const stepIndex = STEP_INDEXES[offer.status];
  // The binder prompt needs the room.
  if (!isTall && offer.isBinderUpdateDue) return null;

  return (
    <Panel
      tone={stepIndex === undefined ? undefined : 'accent'}
      accessibilityLabel={`${t('terms.showDetails')}. ${status.label}. ${summary}`}
      onPress={onPress}
    >
      {stepIndex === undefined || !isTall ? (
        <Row>
          <Badge {...status} />
        </Row>
      ) : (
        <StepIndicator steps={STEPS.map((step) => t(`steps.${step}`))} currentIndex={stepIndex} />
      )}
      {isTall ? (
        <TermsPreview terms={offer.terms} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      )}
      {isTall && offer.status === 'accepted' && offer.meeting && (
        <MeetingLine meeting={offer.meeting} />
      )}
    </Panel>
  );
}
