import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';

export function MoreButton({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation('moderation');
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t('more')}
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
