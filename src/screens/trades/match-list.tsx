import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { PagedList } from '@/components/trades/paged-list';
import { SafetyMenu, type SafetySubject } from '@/components/trades/safety-menu';
import { useBinder } from '@/services/binder/binder-hooks';
import { useQueuedWrites } from '@/services/outbox/outbox-hooks';
import type { useMatches } from '@/services/trades/match-queries';
import { listPageItems } from '@/services/trades/paging';
import { blockWrite } from '@/services/trades/safety';

import { MatchCard } from './match-card';

function NoMatches() {
  const { t } = useTranslation('trades');
  const entries = [...(useBinder().data?.values() ?? [])];
  const cause = entries.some(({ want }) => want) ? 'noCollector' : 'noWant';
  return (
    <EmptyState
      illustration="trades"
      title={t(`matches.${cause}.title`)}
      message={t(`matches.${cause}.message`)}
      action={{
        icon: 'heart-outline',
        label: t('matches.openWants'),
        onPress: () => router.navigate('/binder?view=wants'),
      }}
      secondaryAction={{
        icon: 'albums-outline',
        label: t('matches.openBinder'),
        onPress: () => router.navigate('/binder?view=owned'),
      }}
    />
  );
}

export function MatchList({ query }: { query: ReturnType<typeof useMatches> }) {
  const [menuSubject, setMenuSubject] = useState<SafetySubject | null>(null);
  const pendingBlocks = useQueuedWrites(blockWrite).filter(({ failure }) => !failure);
  // A collector whose rank changes between two requests can be on two pages.
  const matchesById = new Map(
    listPageItems(query.data).map((match) => [match.collector.id, match]),
  );
  pendingBlocks.forEach(({ payload }) => matchesById.delete(payload.userId));

  return (
    <>
      <QueryView query={query}>
        {() => (
          <PagedList
            query={query}
            items={[...matchesById.values()]}
            getKey={(match) => match.collector.id}
            renderItem={(match) => <MatchCard match={match} onOpenMenu={setMenuSubject} />}
            emptyState={<NoMatches />}
          />
        )}
      </QueryView>
      <SafetyMenu subject={menuSubject} onClose={() => setMenuSubject(null)} />
    </>
  );
}
