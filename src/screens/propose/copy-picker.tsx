import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AvailableCopy, Direction, TradeCopy } from '@/api';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { SearchField } from '@/components/search-field';
import { SheetFooter } from '@/components/sheet-body';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useAvailableCopies } from '@/services/trades/match-queries';
import { getCopyKey, sumCopies } from '@/services/trades/offer-values';
import { listPageItems } from '@/services/trades/paging';

import { CopyOption } from './copy-option';
import { getSelectedQuantity } from './offer-draft';

interface CopyPickerProps {
  collectorId: string;
  direction: Direction;
  selection: TradeCopy[];
  onChange: (copy: AvailableCopy, quantity: number) => void;
  onDone: () => void;
}

/** Searches every copy that one party has for trade. */
export function CopyPicker({
  collectorId,
  direction,
  selection,
  onChange,
  onDone,
}: CopyPickerProps) {
  const { t } = useTranslation('trades');
  const [searchText, setSearchText] = useState('');
  const query = useAvailableCopies(collectorId, direction, useDebouncedValue(searchText.trim()));
  const copies = listPageItems(query.data);

  return (
    <>
      <SearchField label={t('propose.search')} value={searchText} onChangeText={setSearchText} />
      <QueryView compact query={query}>
        {() => (
          <View>
            {copies.map((copy) => (
              <CopyOption
                key={getCopyKey(copy)}
                showsWantedBadge
                copy={copy}
                quantity={getSelectedQuantity(selection, copy)}
                onChange={onChange}
              />
            ))}
            {copies.length === 0 && (
              <EmptyState
                compact
                illustration="search"
                title={t('propose.noResult')}
                message={t('propose.noResultMessage')}
              />
            )}
          </View>
        )}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('loadMore')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      <SheetFooter>
        <Button
          label={t('propose.done', { count: sumCopies(selection).cardCount })}
          onPress={onDone}
        />
      </SheetFooter>
    </>
  );
}
