import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useFormat } from '@/hooks/use-format';
import { ApiError } from '@/services/http/api-error';
import { useRestock } from '@/services/restocks/restock-queries';

import { RestockActions } from './restock-actions';
import { RestockDetail } from './restock-detail';

// The server answers 422 for an id that is not a UUID.
const NOT_FOUND_STATUSES: (number | null)[] = [404, 422];

export function RestockDetailScreen() {
  const { t } = useTranslation(['restocks', 'common']);
  const { formatDistance } = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRestock(id);

  if (query.error instanceof ApiError && NOT_FOUND_STATUSES.includes(query.error.status)) {
    return (
      <Screen header={<StackHeader title={t('detail.title')} />}>
        <EmptyState
          illustration="search"
          title={t('detail.notFoundTitle')}
          message={t('detail.notFoundMessage')}
          action={{ label: t('detail.backToFeed'), onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }

  const store = query.data?.store;
  const overlineParts = store && [
    t('detail.title'),
    store.distanceKm === null ? t('common:storeKinds.online') : formatDistance(store.distanceKm),
  ];
  const header = (
    <StackHeader
      overline={overlineParts?.join(' · ')}
      title={store?.name ?? t('detail.title')}
      actions={query.data && <RestockActions restock={query.data} />}
    />
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryView query={query}>{(restock) => <RestockDetail restock={restock} />}</QueryView>
    </Screen>
  );
}
