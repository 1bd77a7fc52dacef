import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/action-sheet';
import { TabHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { CardGridSkeleton } from '@/components/skeleton';
import { colors, sizes } from '@/constants/theme';
import { useBinder } from '@/services/binder/binder-hooks';
import { countFilters, NO_FILTERS, type SortOrder } from '@/services/binder/binder-lines';
import { useExportBinder } from '@/services/imports/use-export-binder';
import { useCurrentUser } from '@/services/users/current-user';

import { BINDER_VIEWS, BinderContent } from './binder-content';
import { FiltersSheet } from './filters-sheet';
import { useBinderActions } from './use-binder-actions';

export function BinderScreen() {
  const { t } = useTranslation(['binder', 'common']);
  const params = useLocalSearchParams<{ view?: string }>();
  const view = BINDER_VIEWS.find((name) => name === params.view) ?? 'owned';
  const { isMinor } = useCurrentUser();
  const binderQuery = useBinder();
  const { offerDuplicates } = useBinderActions();
  const exportBinder = useExportBinder();
  const [query, setQuery] = useState<string | null>(null);
  const [sortOrder, setSortOrder] = useState<SortOrder>('value');
  const [ownedFilters, setOwnedFilters] = useState(NO_FILTERS);
  const [openSheet, setOpenSheet] = useState<'menu' | 'filters' | null>(null);
  const filters = view === 'owned' ? ownedFilters : NO_FILTERS;
  const hasCards = Boolean(binderQuery.data?.size);
  const closeSheet = () => setOpenSheet(null);

  const filtersAction = {
    icon: 'options-outline',
    label: t('actions.sortAndFilter'),
    onPress: () => setOpenSheet('filters'),
  } as const;
  const duplicatesAction = {
    icon: 'swap-horizontal',
    label: t('actions.offerDuplicates'),
    onPress: () => offerDuplicates(binderQuery.data?.values() ?? []),
  } as const;
  const exportAction = {
    icon: 'share-outline',
    label: t('actions.export'),
    onPress: () => exportBinder.mutate(),
  } as const;
  const menuActions = [
    ...(view === 'sets' ? [] : [filtersAction]),
    ...(isMinor ? [] : [duplicatesAction]),
    exportAction,
  ];

  const header = (
    <>
      <TabHeader
        overline={t('overline')}
        title={t('title')}
        actions={
          <>
            {(hasCards || view === 'sets' || query !== null) && (
              <IconButton
                icon={query === null ? 'search-outline' : 'close'}
                accessibilityLabel={t(query === null ? 'actions.search' : 'actions.closeSearch')}
                onPress={() => setQuery(query === null ? '' : null)}
              />
            )}
            {exportBinder.isPending && (
              <ActivityIndicator
                aria-label={t('actions.export')}
                color={colors.accent}
                style={styles.exportIndicator}
              />
            )}
            {hasCards && !exportBinder.isPending && (
              <IconButton
                icon="ellipsis-horizontal"
                accessibilityLabel={t('common:actions.more')}
                onPress={() => setOpenSheet('menu')}
              />
            )}
          </>
        }
      />
      {query !== null && (
        <Row gap="panelGap">
          <SearchField
            autoFocus
            label={t('search.label')}
            value={query}
            onChangeText={setQuery}
            style={styles.searchField}
          />
          {view !== 'sets' && (
            <IconButton
              icon={filtersAction.icon}
              variant={countFilters(filters) > 0 ? 'primary' : 'outlined'}
              accessibilityLabel={filtersAction.label}
              onPress={filtersAction.onPress}
            />
          )}
        </Row>
      )}
    </>
  );

  return (
    <Screen scroll={false} padded={!binderQuery.data} header={header}>
      <QueryView hideStaleBanner query={binderQuery} skeleton={<CardGridSkeleton rowCount={3} />}>
        {(binder) => (
          <BinderContent
            binder={binder}
            view={view}
            query={query}
            sortOrder={sortOrder}
            filters={filters}
            onResetFilters={() => setOwnedFilters(NO_FILTERS)}
          />
        )}
      </QueryView>
      <ActionSheet
        title={t('title')}
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={menuActions}
      />
      <FiltersSheet
        visible={openSheet === 'filters'}
        onClose={closeSheet}
        sortOrder={sortOrder}
        onChangeSortOrder={setSortOrder}
        filters={view === 'owned' ? filters : null}
        onChangeFilters={setOwnedFilters}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  exportIndicator: { width: sizes.touchTarget },
  searchField: { flex: 1 },
});
