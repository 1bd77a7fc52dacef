import { useTranslation } from 'react-i18next';

import type { Collector } from '@/api';
import { useFormat } from '@/hooks/use-format';
import { useIsNarrow } from '@/hooks/use-is-narrow';

export function useCollectorText() {
  const { t } = useTranslation('trades');
  const { formatBlurredDistance } = useFormat();
  const isNarrow = useIsNarrow();

  /** `~2 km · 14 échanges` */
  function formatSummary({ distanceKm, completedTradeCount: count }: Collector): string {
    const experience = count ? t('collector.tradeCount', { count }) : t('collector.newMember');
    if (distanceKm === null) return experience;
    return `${formatBlurredDistance(distanceKm)} · ${experience}`;
  }

  return {
    formatSummary,
    getName: (collector: Collector | null) => collector?.displayName ?? t('collector.deleted'),
    /** The summary, or only the distance where a header's single line is too short for it. */
    formatOverline: (collector: Collector) =>
      isNarrow && collector.distanceKm !== null
        ? formatBlurredDistance(collector.distanceKm)
        : formatSummary(collector),
  };
}
