import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useBinderSync } from '@/services/binder/binder-hooks';
import {
  countFilters,
  filterLines,
  sortLines,
  type BinderLine,
  type LineFilters,
  type SortOrder,
} from '@/services/binder/binder-lines';
import { createCardSearchIndex } from '@/services/cards/card-search-index';

import { CardGrid } from './card-grid';
import { LineTile } from './line-tile';

function EmptyBinder() {
  const { t } = useTranslation('binder');
  return (
    <>
      <EmptyState
        illustration="binder"
        title={t('empty.ownedTitle')}
        message={t('empty.ownedMessage')}
        action={{
          label: t('actions.scan'),
          icon: 'scan-outline',
          onPress: () => router.push('/scan'),
        }}
        secondaryAction={{
          label: t('actions.import'),
          icon: 'download-outline',
          onPress: () => router.push('/import'),
        }}
      />
      <Button
        variant="text"
        label={t('empty.addByName')}
        onPress={() => router.push('/cards/add')}
      />
    </>
  );
}

function EmptyWants() {
  const { t } = useTranslation('binder');
  return (
    <EmptyState
      illustration="search"
      title={t('empty.wantsTitle')}
      message={t('empty.wantsMessage')}
      action={{
        label: t('empty.wantsAction'),
        onPress: () => router.push('/cards/add?target=wants'),
      }}
      secondaryAction={{
        label: t('empty.browseSets'),
        onPress: () => router.setParams({ view: 'sets' }),
      }}
    />
  );
}

interface LinesViewProps {
  view: 'owned' | 'wants';
  lines: BinderLine[];
  header: ReactNode;
  /** Null while the search field is closed. */
  query: string | null;
  sortOrder: SortOrder;
  filters: LineFilters;
  onResetFilters: () => void;
}

export function LinesView({
  view,
  lines,
  header,
  query,
  sortOrder,
  filters,
  onResetFilters,
}: LinesViewProps) {
  const { t } = useTranslation('binder');
  const { language } = useFormat();
  const { refetch } = useBinderSync();
  const isSearching = query !== null;
  const hasFilters = countFilters(filters) > 0;

  const sortedLines = useMemo(
    () => sortLines(lines, sortOrder, language),
    [lines, sortOrder, language],
  );
  const searchIndex = useMemo(
    () => (isSearching ? createCardSearchIndex(lines.map((line) => line.held.card)) : null),
    [lines, isSearching],
  );
  const visibleLines = useMemo(
    () => filterLines(sortedLines, filters, searchIndex?.(query ?? '') ?? null),
    [sortedLines, filters, searchIndex, query],
  );

  function renderEmptyState() {
    if (lines.length > 0) {
      return (
        <EmptyState
          compact
          illustration="search"
          title={t('empty.noResultsTitle')}
          message={t('empty.noResultsMessage')}
        />
      );
    }

    return view === 'owned' ? <EmptyBinder /> : <EmptyWants />;
  }

  return (
    <CardGrid
      items={visibleLines}
      getKey={(line) => line.key}
      renderItem={(line, width) => <LineTile line={line} width={width} />}
      emptyState={renderEmptyState()}
      onRefresh={refetch}
      header={
        <>
          {header}
          {(hasFilters || Boolean(query)) && (
            <Row justify="space-between">
              <Text variant="caption" aria-live="polite">
                {t('filters.resultCount', { count: visibleLines.length })}
              </Text>
              {hasFilters && (
                <Button variant="text" label={t('filters.reset')} onPress={onResetFilters} />
              )}
            </Row>
          )}
        </>
      }
    />
  );
}
