import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { CardSummary } from '@/api';
import { CardImage } from '@/components/cards/card-image';
import { Panel } from '@/components/panel';
import { Text } from '@/components/text';
import { transitions } from '@/constants/motion';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { getCardValue, type ValueTotal } from '@/services/cards/card-values';

import { PanelRings } from './panel-rings';

const CARD_WIDTH = 84;
/** From the back to the front, where the most valuable card is. */
const FAN_SLOTS = [
  { rank: 2, translateX: 66, translateY: 10, rotate: '12deg' },
  { rank: 1, translateX: -66, translateY: 10, rotate: '-12deg' },
  { rank: 0, translateX: 0, translateY: 0, rotate: '0deg' },
];

export function CompleteSetPanel({ cards, total }: { cards: CardSummary[]; total: ValueTotal }) {
  const { t } = useTranslation('binder');
  const { formatMoney } = useFormat();
  const getCents = (card: CardSummary) => getCardValue(card)?.cents ?? 0;
  const rankedCards = [...cards].sort((first, second) => getCents(second) - getCents(first));
  const summary = [
    t('set.progress', { count: cards.length, total: cards.length }),
    total.cents !== null && formatMoney(total.cents),
  ];

  return (
    <Panel tone="accent" style={styles.panel}>
      <PanelRings />
      <View style={styles.fan}>
        {FAN_SLOTS.map(({ rank, translateX, translateY, rotate }, index) => {
          const card = rankedCards[rank];
          if (!card) return null;
          return (
            <Animated.View
              key={rank}
              entering={transitions.createStaggeredRiseIn(index)}
              style={styles.slot}
            >
              <CardImage
                card={card}
                width={CARD_WIDTH}
                style={{ transform: [{ translateX }, { translateY }, { rotate }] }}
              />
            </Animated.View>
          );
        })}
      </View>
      <Text variant="screenTitle" role="heading" align="center" color="accent" style={styles.text}>
        {t('set.complete')}
      </Text>
      <Text color="textSecondary" align="center" style={styles.text}>
        {summary.filter(Boolean).join(' · ')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xxs,
    overflow: 'hidden',
    paddingHorizontal: 0,
    paddingVertical: spacing.lg,
  },
  fan: { height: 142 },
  slot: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  text: { paddingHorizontal: spacing.xs },
});
