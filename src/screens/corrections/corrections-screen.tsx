import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CorrectionSummary } from '@/api';
import { ActionSheet } from '@/components/action-sheet';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StaleBanner } from '@/components/stale-banner';
import { SyncBadge } from '@/components/sync-badge';
import { useErrorMessage } from '@/hooks/use-error-message';
import { correctionsQuery } from '@/services/corrections/correction-queries';
import { correctionWrite, getCorrectionSubject } from '@/services/corrections/correction-write';
import { useQueuedWrites } from '@/services/outbox/outbox-hooks';

import { CorrectionCard } from './correction-card';

const STATUS_BADGES = {
  pending: { tone: 'blue', icon: 'hourglass-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
} as const;

function SentCorrection({ correction }: { correction: CorrectionSummary }) {
  const { t } = useTranslation('corrections');
  const { targetType, targetId, field, status } = correction;
  const statusLabel = t(`statuses.${status}`);
  const hasPage = targetType !== 'report' && (field !== 'creation' || status === 'approved');
  return (
    <CorrectionCard
      subject={correction}
      createdAt={correction.createdAt}
      badge={<Badge label={statusLabel} {...STATUS_BADGES[status]} />}
      statusLabel={statusLabel}
      reason={correction.rejectionReason}
      onPress={hasPage ? () => router.push(`/${targetType}s/${targetId}`) : undefined}
    />
  );
}

export function CorrectionsScreen() {
  const { t } = useTranslation(['corrections', 'common']);
  const getErrorMessage = useErrorMessage();
  const query = useInfiniteQuery(correctionsQuery);
  const writes = useQueuedWrites(correctionWrite);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const openMenu = () => setIsMenuVisible(true);

  return (
    <Screen
      header={
        <StackHeader
          overline={t('overline')}
          title={t('list.title')}
          actions={<IconButton icon="add" accessibilityLabel={t('list.add')} onPress={openMenu} />}
        />
      }
      onRefresh={query.refetch}
    >
      <StaleBanner query={query} />
      {[...writes].reverse().map(({ id, payload, createdAt, failure }) => {
        const status = failure ? 'failed' : 'pending';
        return (
          <CorrectionCard
            key={id}
            subject={getCorrectionSubject(payload)}
            createdAt={createdAt}
            badge={<SyncBadge status={status} />}
            statusLabel={t(`common:states.${status}`)}
            reason={failure && getErrorMessage(failure)}
            onPress={() => router.push('/outbox')}
          />
        );
      })}
      <QueryView query={query} compact={writes.length > 0} hideStaleBanner>
        {(corrections) =>
          corrections.length + writes.length === 0 ? (
            <EmptyState
              illustration="safety"
              title={t('list.empty')}
              message={t('list.emptyMessage')}
              action={{ label: t('list.add'), onPress: openMenu }}
            />
          ) : (
            corrections.map((correction) => (
              <SentCorrection key={correction.id} correction={correction} />
            ))
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('list.more')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      <ActionSheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('list.add')}
        actions={[
          {
            icon: 'storefront-outline',
            label: t('newStore.title'),
            onPress: () => router.push('/corrections/new?targetType=store'),
          },
          {
            icon: 'cube-outline',
            label: t('newProduct.title'),
            onPress: () => router.push('/corrections/new?targetType=product'),
          },
        ]}
      />
    </Screen>
  );
}
