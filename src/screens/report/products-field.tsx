import { memo, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CatalogueProduct } from '@/api';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { GapBadge } from '@/components/gap-badge';
import { PriceField } from '@/components/price-field';
import { ProductPickerSheet } from '@/components/products/product-picker-sheet';
import { ProductRow } from '@/components/products/product-row';
import { Row } from '@/components/row';
import { ListSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { sizes, spacing } from '@/constants/theme';
import { useIsArtworkHidden } from '@/hooks/use-is-narrow';
import { MAX_PRICE_CENTS, MIN_PRICE_CENTS } from '@/lib/money';
import { useProducts } from '@/services/products/product-queries';
import { useProductSearch } from '@/services/products/product-search';
import { showToast } from '@/stores/toast-store';

import { convertEntry, getPriceError, MAX_PRODUCT_COUNT, type ProductEntry } from './report-values';

const SUGGESTED_PRODUCT_COUNT = 4;

interface EntryPriceProps {
  entry: ProductEntry;
  showsError: boolean;
  onChangeText: (priceText: string) => void;
}

function EntryPrice({ entry, showsError, onChangeText }: EntryPriceProps) {
  const { t } = useTranslation(['report', 'common']);
  const isArtworkHidden = useIsArtworkHidden();
  const [wasBlurred, setWasBlurred] = useState(false);
  const error = showsError || wasBlurred ? getPriceError(entry.priceText) : null;
  const limits = { minCents: MIN_PRICE_CENTS, maxCents: MAX_PRICE_CENTS };
  return (
    <View style={[styles.price, !isArtworkHidden && styles.indented]}>
      <Text variant="captionStrong" color="textSecondary" aria-hidden>
        {t('products.price')}
      </Text>
      <Row>
        <PriceField
          hideLabel
          label={t('products.priceLabel', { productName: entry.product.name })}
          value={entry.priceText}
          onChangeText={onChangeText}
          onBlur={() => setWasBlurred(true)}
          style={styles.priceField}
        />
        <GapBadge
          gapPercent={convertEntry(entry).gapPercent}
          isEstimate={entry.product.rrpEstimated}
        />
      </Row>
      <FieldError message={error && t(`common:priceField.${error}`, limits)} />
    </View>
  );
}

interface EntryRowProps {
  product: CatalogueProduct;
  entry: ProductEntry | undefined;
  showsError: boolean;
  onToggle: (product: CatalogueProduct) => void;
  onChangePrice: (entry: ProductEntry) => void;
}

const EntryRow = memo(function EntryRow({ product, entry, ...props }: EntryRowProps) {
  return (
    <View>
      <ProductRow
        product={product}
        selected={entry !== undefined}
        onPress={() => props.onToggle(product)}
      />
      {entry && (
        <EntryPrice
          entry={entry}
          showsError={props.showsError}
          onChangeText={(priceText) => props.onChangePrice({ product, priceText })}
        />
      )}
    </View>
  );
});

interface ProductsFieldProps {
  value: ProductEntry[];
  /** Must be stable, so that typing a price re-renders only its own row. */
  onChange: (update: (entries: ProductEntry[]) => ProductEntry[]) => void;
  showsPriceErrors: boolean;
  /** The store's shelf prices are in Swiss francs. */
  isSwiss: boolean;
}

export function ProductsField({ value, onChange, showsPriceErrors, isSwiss }: ProductsFieldProps) {
  const { t } = useTranslation('report');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [pickedProducts, setPickedProducts] = useState<CatalogueProduct[]>([]);
  // A product that is unchecked by mistake gets its typed price back.
  const priceTextsByIdRef = useRef(new Map<string, string>());
  const { isLoading } = useProducts();
  const suggestions = useProductSearch('').slice(0, SUGGESTED_PRODUCT_COUNT);
  const products = [...suggestions, ...pickedProducts].filter(
    (product, index, all) => all.findIndex(({ id }) => id === product.id) === index,
  );

  const toggleEntry = useCallback(
    (product: CatalogueProduct) => {
      const entry = { product, priceText: priceTextsByIdRef.current.get(product.id) ?? '' };
      setPickedProducts((picked) => [...picked, product]);
      onChange((entries) => {
        const otherEntries = entries.filter((other) => other.product.id !== product.id);
        if (otherEntries.length < entries.length) return otherEntries;
        if (entries.length < MAX_PRODUCT_COUNT) return [...entries, entry];
        showToast({ tone: 'warning', message: t('products.limit', { count: MAX_PRODUCT_COUNT }) });
        return entries;
      });
    },
    [onChange, t],
  );
  const changePrice = useCallback(
    (entry: ProductEntry) => {
      priceTextsByIdRef.current.set(entry.product.id, entry.priceText);
      onChange((entries) =>
        entries.map((other) => (other.product.id === entry.product.id ? entry : other)),
      );
    },
    [onChange],
  );

  return (
    <View>
      {isLoading && <ListSkeleton rowCount={1} />}
      {products.map((product) => (
        <EntryRow
          key={product.id}
          product={product}
          entry={value.find((entry) => entry.product.id === product.id)}
          showsError={showsPriceErrors}
          onToggle={toggleEntry}
          onChangePrice={changePrice}
        />
      ))}
      {isSwiss && value.length > 0 && <Text variant="caption">{t('products.euroNotice')}</Text>}
      <Button
        variant="text"
        icon="search-outline"
        label={t('products.search')}
        onPress={() => setIsPickerVisible(true)}
      />
      <ProductPickerSheet
        visible={isPickerVisible}
        selectedIds={value.map((entry) => entry.product.id)}
        onClose={() => setIsPickerVisible(false)}
        onSelect={(product) => {
          setIsPickerVisible(false);
          toggleEntry(product);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  price: { gap: spacing.xxs, marginBottom: spacing.xs },
  // Clears the artwork of the product's row.
  indented: { marginLeft: sizes.touchTarget + spacing.sm },
  priceField: { flex: 1 },
});
