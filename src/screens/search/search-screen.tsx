import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogueProduct } from '@/api';
import { StackHeader } from '@/components/header';
import { ProductResults } from '@/components/products/product-results';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SegmentedControl } from '@/components/segmented-control';
import { useProductSearch } from '@/services/products/product-search';
import { useStoreSearch } from '@/services/stores/store-search';

import { StoreResults } from './store-results';

type Scope = 'stores' | 'products';

function openProduct({ id }: CatalogueProduct) {
  router.push(`/products/${id}`);
}

export function SearchScreen() {
  const { t } = useTranslation('stores');
  const [text, setText] = useState('');
  const [chosenScope, setChosenScope] = useState<Scope | null>(null);
  const query = text.trim();
  const storeSearch = useStoreSearch(query);
  const productCount = useProductSearch(query).length;

  // Until the user chooses, a query that only products match shows the products.
  const matchesProductsOnly = query !== '' && storeSearch.stores.length === 0 && productCount > 0;
  const scope = chosenScope ?? (matchesProductsOnly ? 'products' : 'stores');

  return (
    <Screen
      header={
        <>
          <StackHeader overline={t('search.overline')} title={t('search.title')} />
          <SearchField autoFocus label={t('search.field')} value={text} onChangeText={setText} />
          <SegmentedControl<Scope>
            accessibilityLabel={t('search.scope')}
            options={[
              { value: 'stores', label: t('search.stores'), icon: 'storefront-outline' },
              { value: 'products', label: t('search.products'), icon: 'cube-outline' },
            ]}
            value={scope}
            onChange={setChosenScope}
          />
        </>
      }
    >
      {scope === 'stores' ? (
        <StoreResults query={query} search={storeSearch} />
      ) : (
        <ProductResults query={query} onSelect={openProduct} />
      )}
    </Screen>
  );
}
