import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardSummary } from '@/api';
import { CardRow } from '@/components/cards/card-row';
import { useCardText } from '@/components/cards/use-card-text';
import { CheckMark } from '@/components/checkbox';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormat } from '@/hooks/use-format';
import { getCardValue } from '@/services/cards/card-values';

interface PrintChoicesProps {
  prints: CardSummary[];
  selectedId: string;
  onSelect: (card: CardSummary) => void;
}

export function PrintChoices({ prints, selectedId, onSelect }: PrintChoicesProps) {
  const { t } = useTranslation('scan');
  const { getName, formatReference } = useCardText();
  const { formatMoney } = useFormat();

  return (
    <View role="radiogroup" aria-label={t('sheet.prints')}>
      <Text variant="overline">{t('sheet.prints')}</Text>
      {prints.map((card) => {
        const value = formatMoney(getCardValue(card)?.cents);
        return (
          <Touchable
            key={card.id}
            role="radio"
            aria-checked={card.id === selectedId}
            accessibilityLabel={`${getName(card)}, ${formatReference(card)}, ${value}`}
            onPress={() => onSelect(card)}
          >
            <Row gap="panelGap">
              <CheckMark checked={card.id === selectedId} />
              <View style={styles.card}>
                <CardRow card={card} trailing={<Text variant="price">{value}</Text>} />
              </View>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
