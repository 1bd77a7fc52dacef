import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CatalogueProduct } from '@/api';
import { ProductArtwork } from '@/components/artwork/product-artwork';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';

const ARTWORK_SIZE = 64;

export function ProductSummary({ product }: { product: CatalogueProduct }) {
  const { t } = useTranslation('stores');
  const { formatMoney } = useFormat();
  const { rrpEur, rrpEstimated } = product;
  return (
    <Panel tone="accent">
      <Row gap="sm">
        <ProductArtwork type={product.type} size={ARTWORK_SIZE} />
        <View style={styles.price}>
          <Text variant="overline">{t(rrpEstimated ? 'product.rrpEstimated' : 'product.rrp')}</Text>
          <Text variant="totalValue" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(rrpEur)}
          </Text>
        </View>
      </Row>
      {rrpEstimated && <Text variant="caption">{t('product.estimateNote')}</Text>}
      {rrpEur === null && <Text variant="caption">{t('product.unknownNote')}</Text>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  price: { flex: 1 },
});
