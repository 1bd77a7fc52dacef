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

import { guessSearchScope, type SearchScope } from './search-scope';
import { StoreResults } from './store-results';

function openProduct({ id }: CatalogueProduct) {
  router.push(`/products/${id}`);
}

export function SearchScreen() {
  const { t } = useTranslation('stores');
  const [text, setText] = useState('');
  const [chosenScope, setChosenScope] = useState<SearchScope | null>(null);
  const query = text.trim();
  const storeSearch = useStoreSearch(query);
  const products = useProductSearch(query);
  const scope = chosenScope ?? guessSearchScope(query, storeSearch.stores, products);

  return (
    <Screen
      header={
        <>
          <StackHeader overline={t('search.overline')} title={t('search.title')} />
          <SearchField autoFocus label={t('search.field')} value={text} onChangeText={setText} />
          <SegmentedControl<SearchScope>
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
