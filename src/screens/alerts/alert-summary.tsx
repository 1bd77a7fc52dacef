import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Restock } from '@/api';
import { ProductArtwork } from '@/components/artwork/product-artwork';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsArtworkHidden } from '@/hooks/use-is-narrow';
import { getStoreDistanceKm } from '@/lib/distance';
import { describeProducts } from '@/services/alerts/alert-text';
import { useCurrentUser } from '@/services/users/current-user';

interface AlertSummaryProps {
  restock: Restock;
  status: string;
  tone: Tone;
  /** At the end of the status line. */
  trailing?: ReactNode;
}

export function getAvailabilityTone({ purchaseMode }: Restock): Tone {
  return purchaseMode ? 'blue' : 'success';
}

/** The content that the banner and an inbox row share. */
export function AlertSummary({ restock, status, tone, trailing }: AlertSummaryProps) {
  const { formatDistance } = useFormat();
  const isArtworkHidden = useIsArtworkHidden();
  const distanceKm = getStoreDistanceKm(restock.store, useCurrentUser().home.position);
  return (
    <Row gap="sm" style={styles.fill}>
      {!isArtworkHidden && <ProductArtwork type={restock.products[0]?.type ?? 'other'} size={48} />}
      <View style={styles.fill}>
        <Row>
          <Text variant="overline" color={tone} style={styles.fill}>
            {status}
          </Text>
          {trailing}
        </Row>
        <Text variant="rowTitle" numberOfLines={2}>
          {describeProducts(restock)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {restock.store.name}
          {distanceKm !== null && ` · ${formatDistance(distanceKm)}`}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
