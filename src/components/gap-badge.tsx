import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { getGapTone } from '@/lib/gap';

import { Badge } from './badge';

interface GapBadgeProps {
  /** Nothing is rendered for a product without a recommended price. */
  gapPercent: number | null | undefined;
  /** The recommended price is an estimate. */
  isEstimate?: boolean;
  /** Shows the whole sentence in place of the percentage alone. */
  verbose?: boolean;
}

export function GapBadge({ gapPercent, isEstimate = false, verbose = false }: GapBadgeProps) {
  const { t } = useTranslation();
  const { formatGap } = useFormat();
  if (gapPercent === null || gapPercent === undefined) return null;

  const gap = formatGap(gapPercent);
  const sentence = t(isEstimate ? 'estimatedGapLabel' : 'gapLabel', { gap });
  const shortLabel = isEstimate ? `≈\u00A0${gap}` : gap;
  return (
    <Badge
      label={verbose ? sentence : shortLabel}
      accessibilityLabel={sentence}
      tone={getGapTone(gapPercent)}
    />
  );
}
