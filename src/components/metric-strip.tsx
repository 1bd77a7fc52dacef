import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, type Tone } from '@/constants/theme';

import { Panel } from './panel';
import { Text } from './text';

interface Metric {
  label: string;
  value: string | number;
  tone?: Tone;
}

export function MetricStrip({ metrics }: { metrics: readonly Metric[] }) {
  return (
    <Panel style={styles.strip}>
      {metrics.map(({ label, value, tone }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={[styles.metric, index > 0 && styles.dividedMetric]}
        >
          <Text variant="sectionTitle" color={tone} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  metric: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  dividedMetric: { borderLeftWidth: sizes.border, borderLeftColor: colors.border },
});
