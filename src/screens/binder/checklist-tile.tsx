import { StyleSheet, View } from 'react-native';

import type { CardSummary } from '@/api';
import { CardImage } from '@/components/cards/card-image';
import { useCardText } from '@/components/cards/use-card-text';
import { CheckMark } from '@/components/checkbox';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { colors, opacities, radii, spacing } from '@/constants/theme';
import { memoizeByValue } from '@/lib/memoize-by-value';

interface ChecklistTileProps {
  card: CardSummary;
  width: number;
  isChecked: boolean;
  onChange: (cards: CardSummary[], isChecked: boolean) => void;
}

export const ChecklistTile = memoizeByValue(function ChecklistTile({
  card,
  width,
  isChecked,
  onChange,
}: ChecklistTileProps) {
  const name = useCardText().getName(card);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={`${name}, ${card.number}`}
      onPress={() => onChange([card], !isChecked)}
    >
      <View style={styles.picture}>
        <CardImage card={card} width={width} style={!isChecked && styles.unchecked} />
        <View style={styles.mark}>
          <CheckMark checked={isChecked} />
        </View>
      </View>
      <Text variant="captionStrong" color={isChecked ? 'accent' : undefined} numberOfLines={1}>
        {card.number}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  picture: { marginBottom: spacing.xxs },
  unchecked: { opacity: opacities.disabled },
  mark: {
    position: 'absolute',
    right: spacing.xxs,
    bottom: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
