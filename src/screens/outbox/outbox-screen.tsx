import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { RecyclingList } from '@/components/recycling-list';
import { Screen } from '@/components/screen';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useAccount } from '@/services/account/account-context';
import { useOutboxCounts, useOutboxState } from '@/services/outbox/outbox-hooks';

import { WriteCard } from './write-card';

function ConnectionBanner() {
  const { t } = useTranslation(['outbox', 'common']);
  const { outbox } = useAccount();
  const isOnline = useIsOnline();
  const isBackingOff = useOutboxState((state) => state.isBackingOff);
  const { pendingCount } = useOutboxCounts();

  if (pendingCount === 0 || (isOnline && !isBackingOff)) return null;
  const retryAction = { label: t('common:actions.retry'), onPress: () => outbox.flush() };
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t(isOnline ? 'backoffTitle' : 'offlineTitle')}
      message={t(isOnline ? 'backoffMessage' : 'offlineMessage')}
      action={isOnline ? retryAction : undefined}
    />
  );
}

export function OutboxScreen() {
  const { t } = useTranslation('outbox');
  const failedWritesFirst = useOutboxState(({ writes }) => [
    ...writes.filter((write) => write.failure),
    ...writes.filter((write) => !write.failure),
  ]);

  return (
    <Screen scroll={false} header={<StackHeader overline={t('overline')} title={t('title')} />}>
      <ConnectionBanner />
      {failedWritesFirst.length === 0 ? (
        <EmptyState
          illustration="done"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('emptyAction'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <RecyclingList
          data={failedWritesFirst}
          keyExtractor={(write) => write.id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <WriteCard write={item} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.panelGap } });
