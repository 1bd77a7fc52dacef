import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShelfPrice } from '@/api';
import { GapBadge } from '@/components/gap-badge';
import { Row } from '@/components/row';
import { SyncBadge } from '@/components/sync-badge';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsArtworkHidden } from '@/hooks/use-is-narrow';
import { useNowSelector } from '@/hooks/use-now';
import { getGapTone } from '@/lib/gap';

export interface UnsentPrice {
  status: 'pending' | 'failed';
  priceCents: number;
  gapPercent: number | null;
}

interface PriceRowProps {
  /** Omitted when large text needs its width. */
  leading: ReactNode;
  title: string;
  detail: string;
  statistics?: Omit<ShelfPrice, 'product'>;
  unsentPrice?: UnsentPrice;
  isEstimate: boolean;
  onPress: () => void;
  accessibilityHint?: string;
}

interface SmallPriceProps {
  price: string | number;
  gapPercent: number | null;
  isEstimate: boolean;
}

function SmallPrice({ price, gapPercent, isEstimate }: SmallPriceProps) {
  const { formatMoney, formatGap } = useFormat();
  return (
    <Row>
      <Text variant="captionStrong">{formatMoney(price)}</Text>
      {gapPercent !== null && (
        <Text variant="captionStrong" color={getGapTone(gapPercent)}>
          {isEstimate && '≈\u00A0'}
          {formatGap(gapPercent)}
        </Text>
      )}
    </Row>
  );
}

/** One product in one store: the 14-day median, the latest price, and each one's gap to the RRP. */
export function PriceRow(props: PriceRowProps) {
  const { leading, title, detail, statistics, unsentPrice, isEstimate, ...pressProps } = props;
  const { t } = useTranslation(['stores', 'common']);
  const { formatMoney, formatGap, formatTimeAgo } = useFormat();
  const isArtworkHidden = useIsArtworkHidden();
  const age = useNowSelector((now) =>
    statistics ? formatTimeAgo(statistics.latestSeenAt, now) : '',
  );

  const count = statistics?.sightingCount ?? 0;
  const countLabel = count > 0 && t('prices.sightings', { count });
  const describeGap = (gapPercent: number | null) =>
    gapPercent !== null && t('common:gapLabel', { gap: formatGap(gapPercent) });
  const spokenParts = [
    title,
    detail,
    countLabel,
    statistics?.medianPriceEur && [
      t('prices.medianLabel', { price: formatMoney(statistics.medianPriceEur) }),
      describeGap(statistics.medianGapPercent),
    ],
    statistics && [
      `${t('prices.latest')} ${age}`,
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
      {!isArtworkHidden && leading}
      <View style={styles.fill}>
        <Row align="baseline">
          <Text variant="button" numberOfLines={3} style={styles.fill}>
            {title}
          </Text>
          {statistics && <Text variant="price">{formatMoney(statistics.medianPriceEur)}</Text>}
        </Row>
        <Row>
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {detail}
          </Text>
          <GapBadge gapPercent={statistics?.medianGapPercent} isEstimate={isEstimate} />
        </Row>
        {statistics && (
          <Row wrap justify="space-between" style={styles.wrappingLine}>
            <Text variant="caption">{countLabel || t('prices.latest')}</Text>
            <Row style={styles.latest}>
              <Text variant="caption">{age}</Text>
              {statistics.latestPriceEur !== statistics.medianPriceEur && (
                <SmallPrice
                  price={statistics.latestPriceEur}
                  gapPercent={statistics.latestGapPercent}
                  isEstimate={isEstimate}
                />
              )}
            </Row>
          </Row>
        )}
        {unsentPrice && (
          <Row wrap justify="space-between" style={styles.wrappingLine}>
            <SyncBadge status={unsentPrice.status} />
            <SmallPrice
              price={unsentPrice.priceCents}
              gapPercent={unsentPrice.gapPercent}
              isEstimate={isEstimate}
            />
          </Row>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.panelGap,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
  latest: { marginLeft: 'auto' },
  wrappingLine: { rowGap: 0, marginTop: spacing.xxs },
});
