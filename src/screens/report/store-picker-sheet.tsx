import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NearbyStore } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { RowGroup } from '@/components/row-group';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { ListSkeleton } from '@/components/skeleton';
import { StoreOption } from '@/components/stores/store-row';
import { MAX_STORE_RESULT_COUNT, useStoreSearch } from '@/services/stores/store-search';

interface StorePickerProps {
  /** Listed until the user types. */
  suggestions: readonly NearbyStore[];
  onSelect: (store: NearbyStore) => void;
  onClose: () => void;
}

function StorePicker({ suggestions, onSelect, onClose }: StorePickerProps) {
  const { t } = useTranslation('report');
  const [query, setQuery] = useState('');
  const search = useStoreSearch(query);
  const stores = query.trim() ? search.stores : suggestions.slice(0, MAX_STORE_RESULT_COUNT);

  function suggestStore() {
    onClose();
    router.push({ pathname: '/corrections/new', params: { targetType: 'store', name: query } });
  }

  return (
    <>
      <SearchField label={t('store.searchLabel')} value={query} onChangeText={setQuery} />
      {search.isPartial && (
        <Banner icon="cloud-offline-outline" title={t('store.partialResults')} />
      )}
      {stores.length > 0 && (
        <RowGroup>
          {stores.map((store) => (
            <StoreOption key={store.id} store={store} onSelect={onSelect} />
          ))}
        </RowGroup>
      )}
      {stores.length === 0 && search.isSearching && <ListSkeleton rowCount={2} />}
      {stores.length === 0 && !search.isSearching && (
        <EmptyState
          compact
          illustration="search"
          title={t('store.noResult')}
          message={t('store.noResultMessage')}
        />
      )}
      <Button variant="text" label={t('store.suggest')} onPress={suggestStore} />
    </>
  );
}

export function StorePickerSheet({ visible, ...props }: StorePickerProps & { visible: boolean }) {
  const { t } = useTranslation('report');
  return (
    <Sheet fullHeight visible={visible} onClose={props.onClose} title={t('store.pickerTitle')}>
      <StorePicker {...props} />
    </Sheet>
  );
}
