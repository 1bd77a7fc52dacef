import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { CardImage } from '@/components/cards/card-image';
import { useCardText } from '@/components/cards/use-card-text';
import { Checkbox } from '@/components/checkbox';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { formatCardNumber } from '@/services/cards/card-text';

import type { ScanResult } from './scan-results';
import { getResultTone, useResultText } from './use-result-text';

const THUMBNAIL_WIDTH = 46;

interface ResultRowProps {
  result: ScanResult;
  ownedCount: number;
  onSelect: (isSelected: boolean) => void;
  onOpen: () => void;
}

export function ResultRow({ result, ownedCount, onSelect, onOpen }: ResultRowProps) {
  const { t } = useTranslation('scan');
  const { getName, getSetName, formatCopy, formatReference } = useCardText();
  const { formatConfidence, formatStatus, formatValue } = useResultText();
  const isNarrow = useIsNarrow();

  const { card } = result;
  const copy = formatCopy(card, result.attributes);
  const figures = (
    <>
      <Text variant="price">{formatValue(result)}</Text>
      <Badge
        label={result.status === 'confirmed' ? formatStatus(result) : formatConfidence(result)}
        tone={getResultTone(result)}
      />
    </>
  );

  return (
    <Row role="listitem" style={styles.row}>
      <Checkbox
        hideLabel
        label={`${getName(card)}, ${formatValue(result)}, ${formatStatus(result)}`}
        checked={result.isSelected}
        onChange={onSelect}
      />
      <Touchable
        accessibilityLabel={`${getName(card)}, ${formatReference(card)}, ${copy}`}
        onPress={onOpen}
        style={styles.card}
      >
        <CardImage card={card} width={THUMBNAIL_WIDTH} />
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2}>
            {getName(card)}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {getSetName(card)}
          </Text>
          <Text variant="caption">{`${formatCardNumber(card)} · ${copy}`}</Text>
          {result.status === 'check' && (
            <Text variant="captionStrong" color="warning">
              {t('results.check')}
            </Text>
          )}
          {ownedCount > 0 && (
            <Text variant="caption" color="accent">
              {t('results.owned', { count: ownedCount })}
            </Text>
          )}
          {isNarrow && <Row wrap>{figures}</Row>}
        </View>
        {!isNarrow && <View style={styles.figures}>{figures}</View>}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginLeft: -spacing.panelGap },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.panelGap,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  figures: { alignItems: 'flex-end', gap: spacing.xxs / 2 },
});
