import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Direction, TradeCopy } from '@/api';
import { typography } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { getCopyCents, sumCopies } from '@/services/trades/offer-values';

import { CardRow } from '../cards/card-row';
import { useCardText } from '../cards/use-card-text';
import { Row } from '../row';
import { Text } from '../text';

/** A card with the attributes and the unit value of a copy. */
export function CopySummary({ copy, badge }: { copy: TradeCopy; badge?: ReactNode }) {
  const { t } = useTranslation('trades');
  const { formatMoney } = useFormat();
  const { formatCopy } = useCardText();
  const detail = (
    <>
      <Row wrap>
        <Text variant="caption" color="textSecondary">
          {formatCopy(copy.card, copy)}
        </Text>
        {badge}
        <Text variant="price" style={styles.value}>
          {formatMoney(getCopyCents(copy))}
        </Text>
      </Row>
      {copy.grade ? <Text variant="caption">{t('terms.ungradedValue')}</Text> : null}
    </>
  );
  return <CardRow card={copy.card} detail={detail} />;
}

/** The title of one side of an offer, with its card count and indicative total. */
export function SideHeading({ direction, copies }: { direction: Direction; copies: TradeCopy[] }) {
  const { t } = useTranslation('trades');
  const { formatMoney } = useFormat();
  const { cents, cardCount } = sumCopies(copies);
  return (
    <Row wrap align="baseline" style={styles.heading}>
      <Text variant="overline" role="heading" style={styles.title}>
        {t(`terms.${direction}`)}
      </Text>
      <Row align="baseline">
        <Text variant="caption">
          {cardCount > 0 ? t('cardCount', { count: cardCount }) : t('noCard')}
        </Text>
        {cardCount > 0 && (
          <Text variant="price" color="accent">
            {formatMoney(cents)}
          </Text>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The rows below stay in place when the total appears.
  heading: { minHeight: typography.price.lineHeight },
  title: { flexGrow: 1 },
  value: { marginLeft: 'auto' },
});
