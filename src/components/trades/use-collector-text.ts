import { useTranslation } from 'react-i18next';

import type { Collector } from '@/api';
import { useFormat } from '@/hooks/use-format';

export function useCollectorText() {
  const { t } = useTranslation('trades');
  const { formatBlurredDistance } = useFormat();

  return {
    getName: (collector: Collector | null) => collector?.displayName ?? t('collector.deleted'),

    /** `~2 km · 14 échanges` */
    formatSummary({ distanceKm, completedTradeCount: count }: Collector): string {
      const experience = count ? t('collector.tradeCount', { count }) : t('collector.newMember');
      if (distanceKm === null) return experience;
      return `${formatBlurredDistance(distanceKm)} · ${experience}`;
    },
  };
}
