import { useTranslation } from 'react-i18next';

import type { CardSummary } from '@/api';
import { Badge } from '@/components/badge';
import { CardRow } from '@/components/cards/card-row';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { memoizeByValue } from '@/lib/memoize-by-value';
import { countCopies, type HeldCard } from '@/services/binder/binder';
import { getDefaultVariant } from '@/services/cards/card-values';

import { QuickAddButtons, QuickWantButton } from './quick-actions';

interface AddResultRowProps {
  card: CardSummary;
  held: HeldCard | undefined;
  target: 'binder' | 'wants';
  onPress: (card: CardSummary) => void;
}

export const AddResultRow = memoizeByValue(function AddResultRow({
  card,
  held,
  target,
  onPress,
}: AddResultRowProps) {
  const { t } = useTranslation('binder');
  const { formatMoney } = useFormat();
  const QuickAction = target === 'binder' ? QuickAddButtons : QuickWantButton;
  const ownedCount = countCopies(held?.items);
  const hasVariants = card.variants.length > 1;
  return (
    <CardRow
      card={card}
      onPress={() => onPress(card)}
      detail={
        <Row wrap gap="xxs">
          <Text variant="captionStrong" color="accent">
            {formatMoney(getDefaultVariant(card).valueEur)}
            {hasVariants && <Text variant="caption"> ·</Text>}
          </Text>
          {hasVariants && (
            <Text variant="caption">{t('add.variantCount', { count: card.variants.length })}</Text>
          )}
          {ownedCount > 0 && <Badge tone="success" label={t('add.owned', { count: ownedCount })} />}
        </Row>
      }
      trailing={<QuickAction card={card} held={held} />}
    />
  );
});
