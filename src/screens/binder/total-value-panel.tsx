import { StyleSheet } from 'react-native';

import { Panel } from '@/components/panel';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { ValueTotal } from '@/services/cards/card-values';

import { PanelRings } from './panel-rings';
import { useValueText } from './use-value-text';

interface TotalValuePanelProps {
  title: string;
  total: ValueTotal;
  note?: string;
}

export function TotalValuePanel({ title, total, note }: TotalValuePanelProps) {
  const { formatMoney } = useFormat();
  const { formatCoverage } = useValueText();
  return (
    <Panel tone="accent" style={styles.panel}>
      <PanelRings />
      <Text variant="overline" role="heading" align="center">
        {title}
      </Text>
      <Text
        variant="totalValue"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {formatMoney(total.cents)}
      </Text>
      <Text variant="caption" align="center" style={styles.text}>
        {[formatCoverage(total), note].filter(Boolean).join('\n')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, overflow: 'hidden', paddingHorizontal: 0 },
  text: { paddingHorizontal: spacing.xs },
});
