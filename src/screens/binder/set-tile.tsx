import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardSummary } from '@/api';
import { useCardText } from '@/components/cards/use-card-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { memoizeByValue } from '@/lib/memoize-by-value';
import { countCopies, type HeldCard } from '@/services/binder/binder';
import { getDefaultAttributes } from '@/services/binder/binder-edits';
import { getCardValue } from '@/services/cards/card-values';

import { CardTile } from './card-tile';
import { useBinderActions } from './use-binder-actions';

interface SetTileProps {
  card: CardSummary;
  held: HeldCard | undefined;
  width: number;
}

export const SetTile = memoizeByValue(function SetTile({ card, held, width }: SetTileProps) {
  const { t } = useTranslation('binder');
  const { getName } = useCardText();
  const { addCopy } = useBinderActions();
  const quantity = countCopies(held?.items);
  return (
    <View>
      <CardTile
        card={card}
        width={width}
        caption={card.number}
        valueCents={getCardValue(card)?.cents ?? null}
        quantity={quantity}
        isMissing={quantity === 0}
        isWanted={Boolean(held?.want)}
        isForTrade={held?.items.some((item) => item.tradeQuantity > 0)}
        isPending={held?.isPending}
      />
      <Touchable
        accessibilityLabel={t('add.addCard', { name: getName(card) })}
        onPress={() => addCopy(card, getDefaultAttributes(card))}
        style={styles.addTarget}
      >
        <View style={styles.addButton}>
          <Icon name="add" size="sm" color="accent" />
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  addTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xxs,
  },
  addButton: {
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
