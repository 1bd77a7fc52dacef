import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferView, Terms } from '@/api';
import { FieldError } from '@/components/field-error';
import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { SafetyMenu, type MenuActions, type SafetySubject } from '@/components/trades/safety-menu';
import { useCollectorText } from '@/components/trades/use-collector-text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { useQueuedWrites } from '@/services/outbox/outbox-hooks';
import { messageWrite, offerActionWrite } from '@/services/trades/trade-writes';

import { BinderUpdatePrompt } from './binder-update-prompt';
import { Composer } from './composer';
import { MeetingCard } from './meeting-card';
import { MeetingForm } from './meeting-form';
import { OfferActions } from './offer-actions';
import { PinnedOffer } from './pinned-offer';
import { TermsDetails } from './terms-details';
import { ThreadList } from './thread-list';
import { useOfferAction } from './use-offer-action';

export function OfferThread({ offer, banner }: { offer: OfferView; banner: ReactNode }) {
  const { t } = useTranslation('trades');
  const getErrorMessage = useErrorMessage();
  const { getName, formatSummary } = useCollectorText();
  const { counterpart: collector, allowedActions } = offer;
  const name = getName(collector);
  const action = useOfferAction(offer);
  // The keyboard leaves room for the messages only.
  const isTyping = useKeyboardHeight() > 0;
  const [menuSubject, setMenuSubject] = useState<SafetySubject | null>(null);
  const [shownTerms, setShownTerms] = useState<Terms | null>(null);
  const [isPickingMeeting, setIsPickingMeeting] = useState(false);

  const queuedWrites = [...useQueuedWrites(messageWrite), ...useQueuedWrites(offerActionWrite)]
    .filter(({ payload }) => payload.offerId === offer.id)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const hasPendingAction = queuedWrites.some(
    ({ payload, failure }) => 'action' in payload && !failure,
  );
  const pickMeeting = () => setIsPickingMeeting(true);

  function listMenuActions(): MenuActions {
    if (!allowedActions.includes('set_meeting') || hasPendingAction) return [];
    if (offer.meeting) {
      return [
        { icon: 'calendar-outline', label: t('actions.changeMeeting'), onPress: pickMeeting },
      ];
    }
    const onPress = () => void action.confirmAndSend('complete');
    return [{ icon: 'checkmark-done-outline', label: t('actions.complete'), onPress }];
  }

  const menuButton = collector && (
    <IconButton
      icon="ellipsis-horizontal"
      accessibilityLabel={t('collector.menu', { name })}
      onPress={() => setMenuSubject({ collector })}
    />
  );
  const header = (
    <>
      <StackHeader
        overline={collector ? formatSummary(collector) : undefined}
        title={name}
        actions={menuButton}
      />
      {!isTyping && banner}
      {!isTyping && <PinnedOffer offer={offer} onPress={() => setShownTerms(offer.terms)} />}
    </>
  );

  const footer = (
    <>
      <FieldError message={action.error && getErrorMessage(action.error)} />
      {!isTyping && offer.isBinderUpdateDue && <BinderUpdatePrompt offerId={offer.id} />}
      {!isTyping && collector && (
        <OfferActions
          offer={offer}
          collector={collector}
          action={action}
          disabled={hasPendingAction || action.isPending}
          onPickMeeting={pickMeeting}
        />
      )}
      {allowedActions.includes('send_message') ? (
        <Composer offerId={offer.id} collectorName={name} />
      ) : (
        <Text variant="caption" align="center">
          {t('thread.closed')}
        </Text>
      )}
    </>
  );

  return (
    <>
      <Screen scroll={false} header={header} footer={footer}>
        <ThreadList
          offer={offer}
          queuedWrites={queuedWrites}
          onShowTerms={setShownTerms}
          onOpenMessageMenu={(messageId) => setMenuSubject(collector && { collector, messageId })}
        />
      </Screen>
      <Sheet
        visible={shownTerms !== null}
        title={t('terms.details')}
        onClose={() => setShownTerms(null)}
      >
        {offer.status === 'accepted' && offer.meeting && <MeetingCard meeting={offer.meeting} />}
        {shownTerms && <TermsDetails terms={shownTerms} collectorName={name} />}
      </Sheet>
      <Sheet
        visible={isPickingMeeting}
        title={t('meeting.title')}
        onClose={() => setIsPickingMeeting(false)}
      >
        <MeetingForm offer={offer} onClose={() => setIsPickingMeeting(false)} />
      </Sheet>
      <SafetyMenu
        subject={menuSubject}
        leadingActions={listMenuActions()}
        onClose={() => setMenuSubject(null)}
      />
    </>
  );
}
