import { useTranslation } from 'react-i18next';

import { useCardText } from '@/components/cards/use-card-text';
import type { BinderLine } from '@/services/binder/binder-lines';
import { getDefaultVariant } from '@/services/cards/card-values';

import { CardTile } from './card-tile';

export function LineTile({ line, width }: { line: BinderLine; width: number }) {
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
  return (
    <CardTile
      {...tileProps}
      caption={formatAttributes(item)}
      tag={
        item.variant === getDefaultVariant(card).key
          ? undefined
          : getVariantLabel(card, item.variant)
      }
      quantity={item.quantity}
      isForTrade={item.tradeQuantity > 0}
    />
  );
}
