import { router } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { StackHeader, TabHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { RecyclingList } from '@/components/recycling-list';
import { RefreshControl } from '@/components/refresh-control';
import { Row } from '@/components/row';
import { IsInTabsContext, Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useAccount } from '@/services/account/account-context';
import { useInboxAlerts, useUnreadAlertCount } from '@/services/alerts/alert-queries';
import { enqueueAlertRead } from '@/services/alerts/read-write';
import { showToast } from '@/stores/toast-store';

import { NotificationPermissionBanner } from './delivery-banners';
import { InboxRow } from './inbox-row';

function openAlertSettings() {
  router.push('/alert-settings');
}

function UnreadSummary({ newestAlertTime }: { newestAlertTime: string }) {
  const { t } = useTranslation('alerts');
  const getErrorMessage = useErrorMessage();
  const unreadCount = useUnreadAlertCount();
  const account = useAccount();
  if (unreadCount === 0) return null;

  // An alert that arrives during the request has not been seen, so it stays unread.
  function markAllRead() {
    enqueueAlertRead(account, { until: newestAlertTime }).catch((error: unknown) =>
      showToast({ tone: 'danger', message: getErrorMessage(error) }),
    );
  }

  return (
    <Row wrap justify="space-between">
      <Text color="textSecondary">{t('inbox.unreadCount', { count: unreadCount })}</Text>
      <Button variant="text" label={t('inbox.markAllRead')} onPress={markAllRead} />
    </Row>
  );
}

/** A stack screen for an adult, and a tab for a minor. */
export function InboxScreen() {
  const { t } = useTranslation('alerts');
  const Header = use(IsInTabsContext) ? TabHeader : StackHeader;
  const query = useInboxAlerts();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const settingsButton = (
    <IconButton
      icon="options-outline"
      accessibilityLabel={t('inbox.openSettings')}
      onPress={openAlertSettings}
    />
  );
  return (
    <Screen
      scroll={false}
      header={<Header overline={t('overline')} title={t('inbox.title')} actions={settingsButton} />}
    >
      <NotificationPermissionBanner />
      <QueryView query={query}>
        {(alerts) =>
          alerts[0] ? (
            <RecyclingList
              data={alerts}
              keyExtractor={({ restock }) => restock.id}
              renderItem={({ item }) => <InboxRow alert={item} />}
              ListHeaderComponent={<UnreadSummary newestAlertTime={alerts[0].createdAt} />}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={<RefreshControl onRefresh={query.refetch} />}
              contentContainerStyle={styles.list}
              onEndReached={loadNextPage}
            />
          ) : (
            <EmptyState
              illustration="inbox"
              title={t('inbox.emptyTitle')}
              message={t('inbox.emptyMessage')}
              action={{ label: t('inbox.openSettings'), onPress: openAlertSettings }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

// Clears the tab bar's raised button.
const styles = StyleSheet.create({ list: { paddingBottom: spacing.xxl } });
