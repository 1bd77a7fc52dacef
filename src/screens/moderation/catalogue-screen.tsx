import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SegmentedControl } from '@/components/segmented-control';

import { ProductList } from './product-list';
import { StoreList } from './store-list';

const SCOPES = ['stores', 'products'] as const;

export function CatalogueScreen() {
  const { t } = useTranslation('moderation');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('stores');
  const [query, setQuery] = useState('');
  return (
    <Screen
      header={
        <>
          <StackHeader overline={t('title')} title={t('catalogue.title')} />
          <SegmentedControl
            accessibilityLabel={t('catalogue.title')}
            options={SCOPES.map((value) => ({ value, label: t(`catalogue.${value}.label`) }))}
            value={scope}
            onChange={setScope}
          />
          <SearchField
            label={t(`catalogue.${scope}.search`)}
            value={query}
            onChangeText={setQuery}
          />
        </>
      }
    >
      {scope === 'stores' ? <StoreList query={query} /> : <ProductList query={query} />}
    </Screen>
  );
}
