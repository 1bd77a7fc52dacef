import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { navigateBack, StackHeader } from '@/components/header';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { useAuditEntries } from '@/services/moderation/moderation-queries';

import { LogEntryCard } from './log-entry-card';
import { MoreButton } from './more-button';

const FILTERS = ['all', 'inEffect'] as const;

export function LogScreen() {
  const { t } = useTranslation('moderation');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useAuditEntries(filter === 'inEffect');
  return (
    <Screen
      header={
        <>
          <StackHeader overline={t('title')} title={t('log.title')} />
          <SegmentedControl
            accessibilityLabel={t('log.title')}
            options={FILTERS.map((value) => ({ value, label: t(`log.${value}.label`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              illustration="safety"
              title={t(`log.${filter}.emptyTitle`)}
              message={t(`log.${filter}.emptyMessage`)}
              secondaryAction={{ label: t('log.emptyAction'), onPress: navigateBack }}
            />
          ) : (
            entries.map((entry) => <LogEntryCard key={entry.id} entry={entry} />)
          )
        }
      </QueryView>
      <MoreButton query={query} />
    </Screen>
  );
}
