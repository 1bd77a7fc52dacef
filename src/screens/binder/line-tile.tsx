import { useTranslation } from 'react-i18next';

import { useCardText } from '@/components/cards/use-card-text';
import { memoizeByValue } from '@/lib/memoize-by-value';
import type { BinderLine } from '@/services/binder/binder-lines';
import { getDefaultVariant } from '@/services/cards/card-values';

import { CardTile } from './card-tile';

interface LineTileProps {
  line: BinderLine;
  width: number;
}

export const LineTile = memoizeByValue(function LineTile({ line, width }: LineTileProps) {
  const { t } = useTranslation('binder');
  const { formatAttributes, getVariantLabel } = useCardText();
  const { item, value } = line;
  const { card, want, isPending } = line.held;
  const tileProps = { card, width, isPending, valueCents: value?.cents ?? null };

  if (!item) {
    const language = want?.language && t(`languageCodes.${want.language}`);
    return (
      <CardTile
        {...tileProps}
        caption={[card.number, language].filter(Boolean).join(' · ')}
        tag={want?.maxPriceEur ? t('tile.maxPrice', { price: want.maxPriceEur }) : undefined}
      />
    );
  }
  const variantLabel =
    item.variant !== getDefaultVariant(card).key && getVariantLabel(card, item.variant);
  return (
    <CardTile
      {...tileProps}
      // A grade is too long to share the caption's line with the value.
      caption={item.grade ? t(`languageCodes.${item.language}`) : formatAttributes(item)}
      tag={[item.grade, variantLabel].filter(Boolean).join(' · ')}
      quantity={item.quantity}
      isForTrade={item.tradeQuantity > 0}
    />
  );
});
