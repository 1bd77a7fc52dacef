import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSummary, SetSummary } from '@/api';
import { resolveLanguage } from '@/lib/language';
import type { CopyAttributes } from '@/services/binder/binder';
import * as cardText from '@/services/cards/card-text';
import { getDefaultVariant } from '@/services/cards/card-values';

type Attributes = Pick<CopyAttributes, 'condition' | 'language'> & Partial<CopyAttributes>;

/** Returns the formatters of cards and copies in the current language. */
export function useCardText() {
  const { t, i18n } = useTranslation('binder');
  const language = resolveLanguage(i18n.language);

  return useMemo(() => {
    const getVariantLabel = (card: cardText.VariantLabels, key: string) =>
      cardText.getVariantLabel(card, key, language);

    /** `NM · FR`, or `PSA 10 · FR` for a graded copy. */
    const formatAttributes = (attributes: Attributes) =>
      `${attributes.grade || attributes.condition} · ${t(`languageCodes.${attributes.language}`)}`;

    return {
      getVariantLabel,
      formatAttributes,
      /** The name of a card or a set. */
      getName: (named: Pick<CardSummary, 'nameFr' | 'nameEn'>) =>
        cardText.getCardName(named, language),
      getSetName: (card: cardText.CardIdentity) => cardText.getSetName(card, language),
      getSeriesName: (cardSet: SetSummary) =>
        language === 'fr' ? cardSet.seriesNameFr : cardSet.seriesNameEn,
      /** `151 · 025/165` */
      formatReference: (card: cardText.CardIdentity) =>
        `${cardText.getSetName(card, language)} · ${cardText.formatCardNumber(card)}`,
      /** `NM · FR`, followed by the variant unless it is the card's default. */
      formatCopy(card: CardSummary, attributes: Attributes) {
        const { variant } = attributes;
        if (!variant || variant === getDefaultVariant(card).key)
          return formatAttributes(attributes);
        return `${formatAttributes(attributes)} · ${getVariantLabel(card, variant)}`;
      },
    };
  }, [language, t]);
}
