import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { QuietHours } from '@/api';
import { FieldError } from '@/components/field-error';
import { Row } from '@/components/row';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const DEFAULT_QUIET_HOURS = { start: '22:00', end: '07:30' };
// The picker needs a date. On this one, no daylight saving change skips an hour.
const PICKER_DATE = '2001-01-15';

interface QuietHoursRowProps {
  quietHours: QuietHours | null;
  onChange: (quietHours: QuietHours | null) => void;
}

export function QuietHoursRow({ quietHours, onChange }: QuietHoursRowProps) {
  const { t } = useTranslation('alerts');
  const { formatClockTime } = useFormat();
  const { DateTimePicker } = useAdapters();
  const [invalidHours, setInvalidHours] = useState<QuietHours | null>(null);
  const shownHours = invalidHours ?? quietHours;

  function changeHours(hours: QuietHours | null) {
    const isInvalid = hours !== null && hours.start === hours.end;
    setInvalidHours(isInvalid ? hours : null);
    if (!isInvalid) onChange(hours);
  }

  const subtitle = quietHours
    ? t('settings.quietHoursOn', {
        start: formatClockTime(quietHours.start),
        end: formatClockTime(quietHours.end),
      })
    : t('settings.quietHoursOff');
  return (
    <>
      <SwitchRow
        title={t('settings.quietHours')}
        subtitle={subtitle}
        value={quietHours !== null}
        onChange={(isEnabled) => changeHours(isEnabled ? DEFAULT_QUIET_HOURS : null)}
      />
      {shownHours && (
        <View style={styles.pickers}>
          <Row wrap gap="sm">
            {(['start', 'end'] as const).map((bound) => (
              <Row key={bound}>
                <Text variant="caption">{t(`settings.${bound}`)}</Text>
                <DateTimePicker
                  mode="time"
                  accessibilityLabel={t(`settings.${bound}Label`)}
                  value={new Date(`${PICKER_DATE}T${shownHours[bound]}:00`)}
                  onChange={(date) =>
                    changeHours({ ...shownHours, [bound]: date.toTimeString().slice(0, 5) })
                  }
                />
              </Row>
            ))}
          </Row>
          {invalidHours && <FieldError message={t('settings.quietHoursInvalid')} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pickers: { gap: spacing.xs, paddingBottom: spacing.sm } });
