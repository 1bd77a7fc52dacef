import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { StoreSearchResult } from '@/api';
import { Badge } from '@/components/badge';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StoreRow } from '@/components/stores/store-row';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useModeratedStoreSearch } from '@/services/moderation/moderation-queries';

export function StoreList({ query }: { query: string }) {
  const { t } = useTranslation('moderation');
  const isNarrow = useIsNarrow();
  const searchText = useDebouncedValue(query.trim());
  const search = useModeratedStoreSearch(searchText);

  function renderBadge({ status, verifiedPublic }: StoreSearchResult) {
    if (status === 'closed') return <Badge tone="danger" label={t('store.closedBadge')} />;
    if (!verifiedPublic) return undefined;
    if (isNarrow) return <Icon name="shield-checkmark-outline" color="success" />;
    return <Badge tone="success" label={t('store.meetingBadge')} />;
  }

  return (
    <QueryView query={search}>
      {(stores) =>
        stores.length === 0 ? (
          <EmptyState
            illustration="search"
            title={t('catalogue.stores.emptyTitle')}
            message={t('catalogue.stores.emptyMessage')}
            secondaryAction={{
              label: t('catalogue.stores.add'),
              onPress: () => router.push('/corrections/new?targetType=store'),
            }}
          />
        ) : (
          <RowGroup title={searchText ? undefined : t('catalogue.stores.nearby')}>
            {stores.map((store) => (
              <StoreRow
                key={store.id}
                store={store}
                trailing={renderBadge(store)}
                onPress={() => router.push(`/moderation/stores/${store.id}`)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}
