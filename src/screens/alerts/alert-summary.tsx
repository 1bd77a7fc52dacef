import { StyleSheet, View } from 'react-native';

import type { Restock } from '@/api';
import { ProductArtwork } from '@/components/artwork/product-artwork';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import type { Tone } from '@/constants/theme';
import { describeProducts } from '@/services/alerts/alert-text';

interface AlertSummaryProps {
  restock: Restock;
  status: string;
  tone: Tone;
  caption: string;
}

export function getAvailabilityTone({ purchaseMode }: Restock): Tone {
  return purchaseMode ? 'blue' : 'success';
}

/** The content that the banner and an inbox row share. */
export function AlertSummary({ restock, status, tone, caption }: AlertSummaryProps) {
  return (
    <Row gap="sm" style={styles.fill}>
      <ProductArtwork type={restock.products[0]?.type ?? 'other'} size={48} />
      <View style={styles.fill}>
        <Text variant="overline" color={tone}>
          {status}
        </Text>
        <Text variant="rowTitle" numberOfLines={2}>
          {describeProducts(restock)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
