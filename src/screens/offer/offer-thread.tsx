import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferView, Terms } from '@/api';
import { FieldError } from '@/components/field-error';
import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { SafetyMenu, type MenuActions } from '@/components/trades/safety-menu';
import { useCollectorText } from '@/components/trades/use-collector-text';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { useQueuedWrites } from '@/services/outbox/outbox-hooks';
import { useIsOfferReloading } from '@/services/trades/offer-queries';
import { messageWrite, offerActionWrite } from '@/services/trades/trade-writes';

import { BinderUpdatePrompt } from './binder-update-prompt';
import { Composer } from './composer';
import { MeetingCard } from './meeting-card';
import { MeetingSheet } from './meeting-sheet';
import { OfferActions } from './offer-actions';
import { PinnedOffer } from './pinned-offer';
import { TermsDetails } from './terms-details';
import { ThreadList } from './thread-list';
import { useOfferAction } from './use-offer-action';

// A reload disables the outdated actions for this long at most, so a slow network can still queue one.
const RELOAD_TIMEOUT_MS = 1_500;

export function OfferThread({ offer, banner }: { offer: OfferView; banner: ReactNode }) {
  const { t } = useTranslation('trades');
  const { getName, formatOverline } = useCollectorText();
  const { counterpart: collector, allowedActions } = offer;
  const name = getName(collector);
  const action = useOfferAction(offer);
  // The keyboard leaves room for the messages only.
  const isTyping = useKeyboardHeight() > 0;
  const [menu, setMenu] = useState<{ messageId?: string } | null>(null);
  const [shownTerms, setShownTerms] = useState<Terms | null>(null);
  const [isPickingMeeting, setIsPickingMeeting] = useState(false);

  const queuedWrites = [...useQueuedWrites(messageWrite), ...useQueuedWrites(offerActionWrite)]
    .filter(({ payload }) => payload.offerId === offer.id)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const hasPendingAction = queuedWrites.some(
    ({ payload, failure }) => 'action' in payload && !failure,
  );
  const isReloading = useIsOfferReloading(offer.id);
  const hasReloadTimedOut = useDebouncedValue(isReloading, RELOAD_TIMEOUT_MS);
  const isBusy =
    hasPendingAction || action.pendingAction !== null || (isReloading && !hasReloadTimedOut);
  const pickMeeting = () => setIsPickingMeeting(true);

  function listMenuActions(): MenuActions {
    if (collector && !allowedActions.includes('cancel') && !allowedActions.includes('accept')) {
      const onPress = () => router.push(`/propose/${collector.id}`);
      return [{ icon: 'swap-horizontal-outline', label: t('actions.proposeAgain'), onPress }];
    }
    if (!allowedActions.includes('set_meeting') || isBusy) return [];
    if (offer.meeting?.isVerified) {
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
      onPress={() => setMenu({})}
    />
  );
  const header = (
    <>
      <StackHeader
        overline={collector ? formatOverline(collector) : undefined}
        title={name}
        actions={menuButton}
      />
      {!isTyping && banner}
      {!isTyping && <PinnedOffer offer={offer} onPress={() => setShownTerms(offer.terms)} />}
    </>
  );

  const footer = (
    <>
      <FieldError message={action.errorMessage} />
      {!isTyping && offer.isBinderUpdateDue && <BinderUpdatePrompt offerId={offer.id} />}
      {!isTyping && collector && (
        <OfferActions
          offer={offer}
          collector={collector}
          action={action}
          disabled={isBusy}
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
          onOpenMessageMenu={setMenu}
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
      <MeetingSheet
        offer={offer}
        visible={isPickingMeeting}
        onClose={() => setIsPickingMeeting(false)}
      />
      <SafetyMenu
        subject={menu && collector && { ...menu, collector }}
        leadingActions={listMenuActions()}
        onClose={() => setMenu(null)}
      />
    </>
  );
}
