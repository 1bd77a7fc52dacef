import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShelfPrice } from '@/api';
import { GapBadge } from '@/components/gap-badge';
import { Row } from '@/components/row';
import { SyncBadge } from '@/components/sync-badge';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { getGapTone } from '@/lib/gap';

export interface UnsentPrice {
  status: 'pending' | 'failed';
  priceCents: number;
  gapPercent: number | null;
}

interface PriceRowProps {
  leading: ReactNode;
  title: string;
  /** Precedes the number of sightings. */
  detail: string;
  statistics?: Omit<ShelfPrice, 'product'>;
  unsentPrice?: UnsentPrice;
  isEstimate: boolean;
  onPress: () => void;
  accessibilityHint?: string;
}

interface PriceLineProps {
  children: ReactNode;
  price: string | number;
  gapPercent: number | null;
  isEstimate: boolean;
}

function PriceLine({ children, price, gapPercent, isEstimate }: PriceLineProps) {
  const { formatMoney, formatGap } = useFormat();
  return (
    <Row wrap style={styles.line}>
      {children}
      <Row style={styles.linePrice}>
        <Text variant="captionStrong">{formatMoney(price)}</Text>
        {gapPercent !== null && (
          <Text variant="captionStrong" color={getGapTone(gapPercent)}>
            {isEstimate && '≈\u00A0'}
            {formatGap(gapPercent)}
          </Text>
        )}
      </Row>
    </Row>
  );
}

/** One product in one store: the 14-day median, the latest price, and each one's gap to the RRP. */
export function PriceRow(props: PriceRowProps) {
  const { leading, title, detail, statistics, unsentPrice, isEstimate, ...pressProps } = props;
  const { t } = useTranslation(['stores', 'common']);
  const { formatMoney, formatGap, formatTimeAgo } = useFormat();
  const now = useNow();

  const countLabel =
    statistics &&
    (statistics.sightingCount > 0
      ? t('prices.sightings', { count: statistics.sightingCount })
      : t('prices.noRecentSighting'));
  const subtitle = [detail, countLabel].filter(Boolean).join(' · ');
  // The caption wraps before the count, never inside it.
  const caption = [detail, countLabel?.replaceAll(' ', '\u00A0')].filter(Boolean).join('\u00A0· ');
  const latestLabel =
    statistics && t('prices.latest', { age: formatTimeAgo(statistics.latestSeenAt, now) });
  const isLatestRepeated = statistics && statistics.latestPriceEur === statistics.medianPriceEur;
  const describeGap = (gapPercent: number | null) =>
    gapPercent !== null && t('common:gapLabel', { gap: formatGap(gapPercent) });
  const spokenParts = [
    title,
    subtitle,
    statistics?.medianPriceEur && [
      t('prices.medianLabel', { price: formatMoney(statistics.medianPriceEur) }),
      describeGap(statistics.medianGapPercent),
    ],
    statistics && [
      latestLabel,
      formatMoney(statistics.latestPriceEur),
      describeGap(statistics.latestGapPercent),
    ],
    unsentPrice && [t(`common:states.${unsentPrice.status}`), formatMoney(unsentPrice.priceCents)],
  ];

  return (
    <Touchable
      accessibilityLabel={spokenParts.flat().filter(Boolean).join(', ')}
      style={styles.row}
      {...pressProps}
    >
      <Row gap="panelGap">
        {leading}
        <View style={styles.summary}>
          <Text variant="button" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption">{caption}</Text>
          {isLatestRepeated && <Text variant="caption">{latestLabel}</Text>}
        </View>
        {statistics && (
          <View style={styles.median}>
            <Text variant="price">{formatMoney(statistics.medianPriceEur)}</Text>
            <GapBadge gapPercent={statistics.medianGapPercent} isEstimate={isEstimate} />
          </View>
        )}
      </Row>
      {statistics && !isLatestRepeated && (
        <PriceLine
          price={statistics.latestPriceEur}
          gapPercent={statistics.latestGapPercent}
          isEstimate={isEstimate}
        >
          <Text variant="caption">{latestLabel}</Text>
        </PriceLine>
      )}
      {unsentPrice && (
        <PriceLine
          price={unsentPrice.priceCents}
          gapPercent={unsentPrice.gapPercent}
          isEstimate={isEstimate}
        >
          <SyncBadge status={unsentPrice.status} />
        </PriceLine>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
  summary: { flex: 1 },
  median: { alignItems: 'flex-end' },
  line: {
    rowGap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceInset,
  },
  linePrice: { marginLeft: 'auto' },
});
