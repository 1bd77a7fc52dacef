import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { OfferView, StoreSummary } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FieldError } from '@/components/field-error';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useMeetingPlaces } from '@/services/trades/offer-queries';

import { MeetingPlaces } from './meeting-places';
import { useOfferAction } from './use-offer-action';

const DEFAULT_MEETING_HOUR = 15;

interface MeetingFormProps {
  offer: OfferView;
  onClose: () => void;
}

function getInitialTime({ meeting }: OfferView): Date {
  if (meeting && Date.parse(meeting.startsAt) > Date.now()) return new Date(meeting.startsAt);
  const tomorrow = new Date();
  tomorrow.setDate(tomorrow.getDate() + 1);
  tomorrow.setHours(DEFAULT_MEETING_HOUR, 0, 0, 0);
  return tomorrow;
}

function PlaceStep({
  onSelect,
  onClose,
}: {
  onSelect: (store: StoreSummary) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation('trades');
  const query = useMeetingPlaces();

  function suggestStore() {
    onClose();
    router.push('/corrections/new?targetType=store');
  }

  const suggestion = { label: t('meeting.suggestStore'), onPress: suggestStore };
  return (
    <QueryView compact query={query}>
      {(places) =>
        places.length > 0 ? (
          <>
            <MeetingPlaces places={places} onSelect={onSelect} />
            <Button variant="text" icon="add" {...suggestion} />
          </>
        ) : (
          <EmptyState
            compact
            illustration="location"
            title={t('meeting.emptyTitle')}
            message={t('meeting.emptyMessage')}
            action={suggestion}
          />
        )
      }
    </QueryView>
  );
}

/** Two steps: the place, then the time. */
export function MeetingForm({ offer, onClose }: MeetingFormProps) {
  const { t } = useTranslation('trades');
  const { DateTimePicker, notifications } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const action = useOfferAction(offer);
  const [store, setStore] = useState(offer.meeting?.isVerified ? offer.meeting.store : null);
  const [startsAt, setStartsAt] = useState(() => getInitialTime(offer));
  const [isInPast, setIsInPast] = useState(false);
  if (!store) return <PlaceStep onSelect={setStore} onClose={onClose} />;

  function changeTime(time: Date) {
    setStartsAt(time);
    setIsInPast(false);
  }

  async function confirmMeeting(storeId: string) {
    if (startsAt <= new Date()) return setIsInPast(true);
    if ((await notifications.getPermission()) === 'undetermined')
      await notifications.requestPermission();
    const meeting = { storeId, startsAt: startsAt.toISOString() };
    action.sendCommand({ action: 'set_meeting', meeting }, onClose);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="shield-checkmark-outline" tone="success" />}
        title={store.name}
        subtitle={store.address}
        trailing={
          <Button variant="text" label={t('meeting.changePlace')} onPress={() => setStore(null)} />
        }
      />
      <Row wrap gap="sm">
        {(['date', 'time'] as const).map((mode) => (
          <View key={mode} style={styles.field}>
            <Text variant="captionStrong" color="textSecondary" aria-hidden>
              {t(`meeting.${mode}`)}
            </Text>
            <DateTimePicker
              mode={mode}
              value={startsAt}
              minimumDate={mode === 'date' ? new Date() : undefined}
              accessibilityLabel={t(`meeting.${mode}`)}
              onChange={changeTime}
            />
          </View>
        ))}
      </Row>
      <FieldError
        message={isInPast ? t('meeting.timeInPast') : action.error && getErrorMessage(action.error)}
      />
      <Text variant="caption">{t('meeting.reminderNote')}</Text>
      <Banner
        tone="blue"
        icon="people-outline"
        title={t('meeting.safetyTitle')}
        message={t('meeting.safetyMessage')}
      />
      <Button
        label={t('meeting.confirm')}
        loading={action.isPending}
        onPress={() => void confirmMeeting(store.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: spacing.xs },
});
