import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import type { ValueTotal } from '@/services/cards/card-values';

export function useValueText() {
  const { t } = useTranslation('binder');
  const { formatDate } = useFormat();

  /** Without a time, `date` would be read as UTC, which is the day before in the Americas. */
  const formatSource = (date: string) =>
    t('value.source', { date: formatDate(`${date}T12:00`) }).replace(/ /g, '\u00A0');

  /** `208 cartes cotées sur 212 · Cardmarket, 9 janv.` */
  function formatCoverage({ valuedCount, cardCount, date }: ValueTotal): string {
    const coverage = t('value.coverage', { count: valuedCount, total: cardCount });
    return date ? `${coverage} · ${formatSource(date)}` : coverage;
  }

  return { formatSource, formatCoverage };
}
