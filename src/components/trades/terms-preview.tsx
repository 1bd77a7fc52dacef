import { useTranslation } from 'react-i18next';

import type { Direction } from '@/api';
import { useFormat } from '@/hooks/use-format';
import { convertDecimalToCents } from '@/lib/money';
import type { OfferTerms } from '@/services/trades/trade-writes';

import { SwapPreview, type PreviewSide } from './swap-preview';

export function TermsPreview({ terms }: { terms: OfferTerms }) {
  const { t } = useTranslation('trades');
  const { formatMoney } = useFormat();
  const cashCents = convertDecimalToCents(terms.cashEur);

  function buildSide(direction: Direction, sideCashCents: number): PreviewSide {
    const side = { label: t(`terms.${direction}`), copies: terms[direction] };
    if (sideCashCents <= 0) return side;
    const amount = formatMoney(sideCashCents);
    return side.copies.length > 0
      ? { ...side, figure: `+\u00A0${amount}` }
      : { ...side, cashText: amount };
  }

  const sides = [buildSide('give', cashCents), buildSide('receive', -cashCents)];
  return <SwapPreview kind="offer" sides={sides} />;
}
