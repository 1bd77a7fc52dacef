import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';

import { Banner } from './banner';

/** The part of a query or infinite query result that the state components read. */
export type QueryState<Data> = Pick<UseQueryResult<Data, unknown>, 'error' | 'dataUpdatedAt'> & {
  data: Data | undefined;
  isPaused: boolean;
  isPlaceholderData?: boolean;
  refetch: () => unknown;
};

/** Renders only while `query` shows cached data that it cannot refresh. */
export function StaleBanner({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.error)) return null;

  const retryAction = { label: t('actions.retry'), onPress: () => void query.refetch() };
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t(isOnline ? 'states.staleError' : 'states.staleOffline')}
      message={t('states.staleMessage', { age: formatTimeAgo(query.dataUpdatedAt, now) })}
      action={isOnline ? retryAction : undefined}
    />
  );
}
