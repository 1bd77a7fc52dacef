import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Collector, OfferView } from '@/api';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';

import type { useOfferAction } from './use-offer-action';

interface OfferActionsProps {
  offer: OfferView;
  collector: Collector;
  action: ReturnType<typeof useOfferAction>;
  disabled: boolean;
  onPickMeeting: () => void;
}

/** The buttons of the actions that the server allows. */
export function OfferActions({
  offer,
  collector,
  action,
  disabled,
  onPickMeeting,
}: OfferActionsProps) {
  const { t } = useTranslation('trades');
  const isNarrow = useIsNarrow();
  const { allowedActions, meeting } = offer;

  const buildButtonProps = (name: 'accept' | 'decline' | 'cancel' | 'complete') => ({
    label: t(`actions.${name}`),
    disabled,
    loading: action.pendingAction === name,
    onPress: () =>
      name === 'accept' ? action.sendCommand({ action: name }) : void action.confirmAndSend(name),
  });

  function openCounterOffer() {
    action.reset();
    router.push(`/propose/${collector.id}?offerId=${offer.id}`);
  }

  if (allowedActions.includes('accept')) {
    return (
      <Row wrap>
        <Button grow variant="secondary" {...buildButtonProps('decline')} />
        <Button
          grow
          variant="secondary"
          label={t('actions.counter')}
          disabled={disabled}
          onPress={openCounterOffer}
        />
        <Button grow {...buildButtonProps('accept')} />
      </Row>
    );
  }
  if (!allowedActions.includes('cancel')) return null;

  function renderNextStep() {
    if (!allowedActions.includes('complete')) {
      return (
        <Text variant="caption" align="center" style={styles.waiting}>
          {t('thread.waiting')}
        </Text>
      );
    }
    if (meeting?.isVerified) {
      return (
        <Button grow icon={isNarrow ? undefined : 'checkmark'} {...buildButtonProps('complete')} />
      );
    }
    return (
      <Button
        grow
        icon={isNarrow ? undefined : 'calendar-outline'}
        label={t(meeting ? 'actions.changeMeeting' : 'actions.setMeeting')}
        disabled={disabled}
        onPress={onPickMeeting}
      />
    );
  }

  return (
    <Row>
      <Button
        variant="secondary"
        accessibilityLabel={t('actions.cancelLabel')}
        {...buildButtonProps('cancel')}
      />
      {renderNextStep()}
    </Row>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1 },
});
