import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogueProduct } from '@/api';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { useProducts } from '@/services/products/product-queries';
import { useProductSearch } from '@/services/products/product-search';

import { ProductRow } from './product-row';

const MAX_RESULT_COUNT = 25;

interface ProductOptionProps {
  product: CatalogueProduct;
  selected: boolean | undefined;
  onSelect: (product: CatalogueProduct) => void;
}

const ProductOption = memo(function ProductOption({ onSelect, ...rowProps }: ProductOptionProps) {
  return <ProductRow {...rowProps} onPress={() => onSelect(rowProps.product)} />;
});

interface ProductResultsProps {
  query: string;
  /** Must be stable across keystrokes. */
  onSelect: (product: CatalogueProduct) => void;
  /** Shows checkboxes. */
  selectedIds?: readonly string[];
  /** Called before the form for a missing product opens. */
  onLeave?: () => void;
}

export function ProductResults({ query, onSelect, selectedIds, onLeave }: ProductResultsProps) {
  const { t } = useTranslation('stores');
  const catalogue = useProducts();
  const products = useProductSearch(query).slice(0, MAX_RESULT_COUNT);
  const suggestAction = {
    label: t('search.suggestProduct'),
    onPress: () => {
      onLeave?.();
      router.push({ pathname: '/corrections/new', params: { targetType: 'product', name: query } });
    },
  };

  return (
    <QueryView query={catalogue} compact hideStaleBanner>
      {() =>
        products.length === 0 ? (
          <EmptyState
            compact
            illustration="search"
            title={t('search.noProduct')}
            message={t('search.noProductMessage')}
            secondaryAction={suggestAction}
          />
        ) : (
          <>
            <RowGroup title={query.trim() ? undefined : t('search.currentProducts')}>
              {products.map((product) => (
                <ProductOption
                  key={product.id}
                  product={product}
                  selected={selectedIds?.includes(product.id)}
                  onSelect={onSelect}
                />
              ))}
            </RowGroup>
            <Button variant="text" {...suggestAction} />
          </>
        )
      }
    </QueryView>
  );
}
