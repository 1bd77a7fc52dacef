import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';

import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { ListSkeleton } from './skeleton';
import { StaleBanner, type QueryState } from './stale-banner';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  compact?: boolean;
  /** For a local query, or the second query of a screen. */
  hideStaleBanner?: boolean;
}

/** Renders the skeleton, the offline state, the error state, or the data under a stale banner. */
export function QueryView<Data>({
  query,
  children,
  skeleton = <ListSkeleton />,
  compact,
  hideStaleBanner = false,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryQuery = () => void query.refetch();
  // Offline, the results of the previous search would pass for those of the new one.
  const isOutdated = query.isPlaceholderData && query.isPaused;

  if (query.data !== undefined && !isOutdated) {
    return (
      <>
        {!hideStaleBanner && <StaleBanner query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (!isOnline && (query.isPaused || query.error)) {
    return (
      <EmptyState
        compact={compact}
        illustration="offline"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (query.error) return <ErrorState compact={compact} error={query.error} onRetry={retryQuery} />;
  return skeleton;
}
