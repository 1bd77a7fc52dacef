import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/chip-group';
import { SwitchRow } from '@/components/switch-row';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const GAP_PERCENTS = [0, 10, 25];
const DEFAULT_GAP_PERCENT = 10;

interface MaxGapRowProps {
  gapPercent: number | null;
  onChange: (gapPercent: number | null) => void;
}

export function MaxGapRow({ gapPercent, onChange }: MaxGapRowProps) {
  const { t } = useTranslation('alerts');
  const { formatGap } = useFormat();

  function describeLimit(): string {
    if (gapPercent === null) return t('settings.maxGapOff');
    if (gapPercent === 0) return t('settings.maxGapZero');
    return t('settings.maxGapOn', { gap: formatGap(gapPercent) });
  }

  return (
    <>
      <SwitchRow
        title={t('settings.maxGap')}
        subtitle={describeLimit()}
        value={gapPercent !== null}
        onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_GAP_PERCENT : null)}
      />
      {gapPercent !== null && (
        <View style={styles.choices}>
          <ChipGroup
            accessibilityLabel={t('settings.maxGap')}
            options={GAP_PERCENTS.map((value) => ({ value, label: formatGap(value) }))}
            value={gapPercent}
            onChange={onChange}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { paddingBottom: spacing.sm } });
