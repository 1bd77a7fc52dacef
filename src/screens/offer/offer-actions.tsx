import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Collector, OfferView } from '@/api';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';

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
  const { allowedActions } = offer;

  if (allowedActions.includes('accept')) {
    return (
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t('actions.decline')}
          disabled={disabled}
          onPress={() => void action.confirmAndSend('decline')}
        />
        <Button
          grow
          variant="secondary"
          label={t('actions.counter')}
          disabled={disabled}
          onPress={() => router.push(`/propose/${collector.id}?offerId=${offer.id}`)}
        />
        <Button
          grow
          label={t('actions.accept')}
          disabled={disabled}
          onPress={() => action.sendCommand({ action: 'accept' })}
        />
      </Row>
    );
  }
  if (!allowedActions.includes('cancel')) return null;

  const nextStep = offer.meeting
    ? ({
        icon: 'checkmark',
        label: t('actions.complete'),
        onPress: () => void action.confirmAndSend('complete'),
      } as const)
    : ({
        icon: 'calendar-outline',
        label: t('actions.setMeeting'),
        onPress: onPickMeeting,
      } as const);

  return (
    <Row>
      <Button
        variant="secondary"
        label={t('actions.cancel')}
        accessibilityLabel={t('actions.cancelLabel')}
        disabled={disabled}
        onPress={() => void action.confirmAndSend('cancel')}
      />
      {allowedActions.includes('complete') ? (
        <Button grow disabled={disabled} {...nextStep} />
      ) : (
        <Text variant="caption" align="center" style={styles.waiting}>
          {t('thread.waiting')}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1 },
});
