import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { PagedList } from '@/components/trades/paged-list';
import { useQueuedWrites } from '@/services/outbox/outbox-hooks';
import { useOffers } from '@/services/trades/offer-queries';
import { listPageItems } from '@/services/trades/paging';
import { newOfferWrite } from '@/services/trades/trade-writes';

import { OfferCard, QueuedOfferCard } from './offer-card';

export function OfferList({ onShowMatches }: { onShowMatches: () => void }) {
  const { t } = useTranslation('trades');
  const query = useOffers();
  const queuedOffers = useQueuedWrites(newOfferWrite);

  const list = (
    <PagedList
      query={query}
      items={[...queuedOffers, ...listPageItems(query.data)]}
      getKey={(item) => item.id}
      renderItem={(item) =>
        'payload' in item ? <QueuedOfferCard write={item} /> : <OfferCard offer={item} />
      }
      emptyState={
        <EmptyState
          illustration="trades"
          title={t('offers.emptyTitle')}
          message={t('offers.emptyMessage')}
          action={{ label: t('offers.emptyAction'), onPress: onShowMatches }}
        />
      }
    />
  );
  if (!query.data && queuedOffers.length > 0) return list;
  return <QueryView query={query}>{() => list}</QueryView>;
}
