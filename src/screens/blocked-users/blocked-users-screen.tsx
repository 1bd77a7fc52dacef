import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BlockedUser } from '@/api';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { ListRow } from '@/components/list-row';
import { Panel } from '@/components/panel';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { PagedList } from '@/components/trades/paged-list';
import { spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormat } from '@/hooks/use-format';
import { listPageItems } from '@/services/trades/paging';
import { useBlockedUsers, useUnblockUser } from '@/services/trades/safety';
import { showToast } from '@/stores/toast-store';

function BlockedUserRow({ user: { id, displayName: name, blockedAt } }: { user: BlockedUser }) {
  const { t } = useTranslation('trades');
  const { formatDate } = useFormat();
  const getErrorMessage = useErrorMessage();
  const unblock = useUnblockUser();

  async function unblockUser() {
    try {
      await unblock.mutateAsync(id);
      showToast({ message: t('blocks.unblocked', { name }) });
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
    }
  }

  return (
    <Panel style={styles.panel}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('blocks.since', { date: formatDate(blockedAt) })}
        trailing={
          <Button
            variant="text"
            label={t('blocks.unblock')}
            accessibilityLabel={t('blocks.unblockLabel', { name })}
            loading={unblock.isPending && unblock.variables === id}
            onPress={() => void unblockUser()}
          />
        }
      />
    </Panel>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation('trades');
  const query = useBlockedUsers();
  return (
    <Screen
      scroll={false}
      header={<StackHeader overline={t('blocks.overline')} title={t('blocks.title')} />}
    >
      <QueryView query={query}>
        {(data) => (
          <PagedList
            query={query}
            items={listPageItems(data)}
            getKey={(user) => user.id}
            renderItem={(user) => <BlockedUserRow user={user} />}
            emptyState={
              <EmptyState
                illustration="safety"
                title={t('blocks.emptyTitle')}
                message={t('blocks.emptyMessage')}
                secondaryAction={{
                  label: t('blocks.emptyAction'),
                  onPress: () => router.dismissTo('/trades'),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xxs },
});
