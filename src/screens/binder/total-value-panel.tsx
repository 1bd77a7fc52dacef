import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Panel } from '@/components/panel';
import { Text } from '@/components/text';
import { colors, opacities, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { ValueTotal } from '@/services/cards/card-values';

import { useValueText } from './use-value-text';

const RING_RADII = [104, 144];

export function TotalValuePanel({ title, total }: { title: string; total: ValueTotal }) {
  const { formatMoney } = useFormat();
  const { formatCoverage } = useValueText();
  return (
    <Panel tone="accent" style={styles.panel}>
      <Svg aria-hidden width="100%" height="100%" fill="none" style={StyleSheet.absoluteFill}>
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx="50%"
            cy="50%"
            r={radius}
            stroke={colors.accent}
            strokeOpacity={opacities.fill}
          />
        ))}
      </Svg>
      <Text variant="overline" role="heading" align="center">
        {title}
      </Text>
      <Text variant="totalValue" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(total.cents)}
      </Text>
      <Text variant="caption" align="center" style={styles.caption}>
        {formatCoverage(total)}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, overflow: 'hidden', paddingHorizontal: 0 },
  caption: { paddingHorizontal: spacing.xs },
});
