import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { CardIdentity } from '@/services/cards/card-text';

import { Row } from '../row';
import { Text } from '../text';
import { Touchable } from '../touchable';

import { CardImage } from './card-image';
import { useCardText } from './use-card-text';

const THUMBNAIL_WIDTH = 46;

interface CardRowProps {
  card: CardIdentity;
  /** A third line, under the name and the set. */
  detail?: ReactNode;
  /** Outside the pressable part, so it can hold a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function CardRow({ card, detail, trailing, onPress }: CardRowProps) {
  const { getName, formatReference } = useCardText();
  const content = (
    <>
      <CardImage card={card} width={THUMBNAIL_WIDTH} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {getName(card)}
        </Text>
        {/* Never truncated: it ends with the number, which tells two prints apart. */}
        <Text variant="caption">{formatReference(card)}</Text>
        {detail}
      </View>
    </>
  );
  return (
    <Row style={styles.row}>
      {onPress ? (
        <Touchable
          accessibilityLabel={`${getName(card)}, ${formatReference(card)}`}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
