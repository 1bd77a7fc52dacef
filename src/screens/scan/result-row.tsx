import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/badge';
import { CardRow } from '@/components/cards/card-row';
import { useCardText } from '@/components/cards/use-card-text';
import { Checkbox } from '@/components/checkbox';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';

import type { ScanResult } from './scan-results';
import { getResultTone, useResultText } from './use-result-text';

// Below this width, in units of unscaled text, the value moves under the name.
const MIN_TRAILING_LAYOUT_WIDTH = 360;

interface ResultRowProps {
  result: ScanResult;
  ownedCount: number;
  onSelect: (isSelected: boolean) => void;
  onOpen: () => void;
}

export function ResultRow({ result, ownedCount, onSelect, onOpen }: ResultRowProps) {
  const { t } = useTranslation('scan');
  const { getName, formatCopy } = useCardText();
  const { formatStatus, formatValue } = useResultText();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_TRAILING_LAYOUT_WIDTH;

  const copy = formatCopy(result.card, result.attributes);
  const figures = (
    <>
      <Text variant="price">{formatValue(result)}</Text>
      <Badge label={formatStatus(result)} tone={getResultTone(result)} />
    </>
  );

  return (
    <Row role="listitem" style={styles.row}>
      <Checkbox
        hideLabel
        label={`${getName(result.card)}, ${formatValue(result)}, ${formatStatus(result)}`}
        checked={result.isSelected}
        onChange={onSelect}
      />
      <View style={styles.card}>
        <CardRow
          card={result.card}
          onPress={onOpen}
          detail={
            <>
              <Text variant="caption" color="textSecondary">
                {ownedCount > 0 ? `${copy} · ${t('results.owned', { count: ownedCount })}` : copy}
              </Text>
              {isNarrow && <Row wrap>{figures}</Row>}
            </>
          }
          trailing={!isNarrow && <View style={styles.figures}>{figures}</View>}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginLeft: -spacing.panelGap },
  card: { flex: 1 },
  figures: { alignItems: 'flex-end', gap: spacing.xxs / 2 },
});
