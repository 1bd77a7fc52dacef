import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { OfferView } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Row } from '@/components/row';
import { SheetFooter } from '@/components/sheet-body';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';

import { MeetingPlaces } from './meeting-places';
import { useOfferAction } from './use-offer-action';

const DEFAULT_MEETING_HOUR = 15;

interface MeetingFormProps {
  offer: OfferView;
  onDone: () => void;
  onRequestPlace: () => void;
}

function getInitialTime({ meeting }: OfferView): Date {
  if (meeting && Date.parse(meeting.startsAt) > Date.now()) return new Date(meeting.startsAt);
  const tomorrow = new Date();
  tomorrow.setDate(tomorrow.getDate() + 1);
  tomorrow.setHours(DEFAULT_MEETING_HOUR, 0, 0, 0);
  return tomorrow;
}

/** Two steps: the place, then the time. */
export function MeetingForm({ offer, onDone, onRequestPlace }: MeetingFormProps) {
  const { t } = useTranslation('trades');
  const { DateTimePicker, notifications } = useAdapters();
  const action = useOfferAction(offer);
  const [store, setStore] = useState(offer.meeting?.isVerified ? offer.meeting.store : null);
  const [startsAt, setStartsAt] = useState(() => getInitialTime(offer));
  const [isInPast, setIsInPast] = useState(false);
  if (!store) return <MeetingPlaces onSelect={setStore} onRequestPlace={onRequestPlace} />;

  function changeTime(time: Date) {
    setStartsAt(time);
    setIsInPast(false);
  }

  async function confirmMeeting(storeId: string) {
    if (startsAt <= new Date()) return setIsInPast(true);
    if ((await notifications.getPermission()) === 'undetermined')
      await notifications.requestPermission();
    const meeting = { storeId, startsAt: startsAt.toISOString() };
    action.sendCommand({ action: 'set_meeting', meeting }, onDone);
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
      <Text variant="caption">{t('meeting.reminderNote')}</Text>
      <Banner
        tone="blue"
        icon="people-outline"
        title={t('meeting.safetyTitle')}
        message={t('meeting.safetyMessage')}
      />
      <SheetFooter>
        <FieldError message={isInPast ? t('meeting.timeInPast') : action.errorMessage} />
        <Button
          label={t('meeting.confirm')}
          loading={action.pendingAction !== null}
          onPress={() => void confirmMeeting(store.id)}
        />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: spacing.xs },
});
