import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogueProduct } from '@/api';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { useProducts } from '@/services/products/product-queries';
import { useProductSearch } from '@/services/products/product-search';

import { ProductRow } from './product-row';

const MAX_RESULT_COUNT = 25;

interface ProductPickerProps {
  onClose: () => void;
  /** The caller closes the sheet, or keeps it open to select several products. */
  onSelect: (product: CatalogueProduct) => void;
  /** Shows checkboxes. */
  selectedIds?: readonly string[];
}

function ProductPicker({ onClose, onSelect, selectedIds }: ProductPickerProps) {
  const { t } = useTranslation('stores');
  const [query, setQuery] = useState('');
  const catalogue = useProducts();
  const products = useProductSearch(query).slice(0, MAX_RESULT_COUNT);
  const suggestAction = {
    label: t('search.suggestProduct'),
    onPress: () => {
      onClose();
      router.push({ pathname: '/corrections/new', params: { targetType: 'product', name: query } });
    },
  };

  return (
    <>
      <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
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
                  <ProductRow
                    key={product.id}
                    product={product}
                    selected={selectedIds?.includes(product.id)}
                    onPress={() => onSelect(product)}
                  />
                ))}
              </RowGroup>
              <Button variant="text" {...suggestAction} />
            </>
          )
        }
      </QueryView>
    </>
  );
}

export function ProductPickerSheet({
  visible,
  ...props
}: ProductPickerProps & { visible: boolean }) {
  const { t } = useTranslation('stores');
  return (
    <Sheet fullHeight visible={visible} onClose={props.onClose} title={t('picker.title')}>
      <ProductPicker {...props} />
    </Sheet>
  );
}
