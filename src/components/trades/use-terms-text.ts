import { useTranslation } from 'react-i18next';

import type { TradeCopy } from '@/api';
import { useFormat } from '@/hooks/use-format';
import { convertDecimalToCents } from '@/lib/money';
import { computeBalanceCents, sumCopies, type Swap } from '@/services/trades/offer-values';
import type { OfferTerms } from '@/services/trades/trade-writes';

import { useCardText } from '../cards/use-card-text';

/** Sentences about the terms of an offer with the collector `name`. */
export function useTermsText(name: string) {
  const { t } = useTranslation('trades');
  const { formatMoney, formatDate } = useFormat();
  const { getName, formatAttributes } = useCardText();

  function formatSide(copies: readonly TradeCopy[], cashCents: number): string {
    const count = sumCopies(copies).cardCount;
    const parts = [count > 0 && t('cardCount', { count }), cashCents > 0 && formatMoney(cashCents)];
    return parts.filter(Boolean).join(' + ') || t('noCard');
  }

  return {
    /** One line per side, such as `Vous donnez 2 cartes + 5 €`. */
    formatTerms({ give, receive, cashEur }: OfferTerms): string {
      const cashCents = convertDecimalToCents(cashEur);
      return [
        `${t('terms.give')} ${formatSide(give, cashCents).toLowerCase()}`,
        `${t('terms.receive')} ${formatSide(receive, -cashCents).toLowerCase()}`,
      ].join('\n');
    },

    /** Names the cards of a preview for screen readers. */
    formatCopies: (copies: readonly TradeCopy[]) =>
      copies.map((copy) => `${getName(copy.card)} (${formatAttributes(copy)})`).join(', '),

    formatCash(cashCents: number): string {
      const key = cashCents > 0 ? 'terms.youPay' : 'terms.theyPay';
      return t(key, { cents: Math.abs(cashCents), name });
    },

    formatBalance(swap: Swap, cashCents: number): string {
      const cents = computeBalanceCents(swap, cashCents);
      if (cents === null) return t('terms.unknownBalance');
      if (cents === 0) return t('terms.balanced');
      return cents > 0 ? t('terms.gain', { cents }) : t('terms.loss', { cents: -cents });
    },

    /** The date of the values, and how many cards have none. */
    formatValuesNote({ give, receive }: Swap): string {
      const { date, cardCount, valuedCount } = sumCopies([...give, ...receive]);
      const count = cardCount - valuedCount;
      return [
        date && t('terms.valuesNote', { date: formatDate(date) }),
        count > 0 && t('terms.unvalued', { count }),
      ]
        .filter(Boolean)
        .join('\n');
    },
  };
}
