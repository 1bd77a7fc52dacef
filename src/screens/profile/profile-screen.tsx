import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { MetricStrip } from '@/components/metric-strip';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { StaleBanner } from '@/components/stale-banner';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { contributionsQuery } from '@/services/profile/profile-queries';
import { useSignOut } from '@/services/session/use-sign-out';
import { currentUserQuery, useCurrentUser } from '@/services/users/current-user';

import { DeleteAccountRow, ExportAccountRow } from './account-data-rows';
import { AdulthoodPanel } from './adulthood-panel';
import { LanguageRow } from './language-row';
import { ModerationPanel } from './moderation-panel';
import { OutboxRow } from './outbox-row';
import { ProfileIdentity } from './profile-identity';

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const { formatInteger } = useFormat();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const signOut = useSignOut();
  // A tab stays mounted, so the counts reload each time that it regains focus.
  const query = useQuery({ ...contributionsQuery, subscribed: useIsFocused() });
  const contributions = query.data;

  function createMetric(name: 'trades' | 'reports' | 'prices' | 'corrections', count?: number) {
    return {
      label: t(`metrics.${name}`, { count: count ?? 2 }),
      value: count === undefined ? '—' : formatInteger(count),
    };
  }

  return (
    <Screen
      onRefresh={() => Promise.all([query.refetch(), queryClient.refetchQueries(currentUserQuery)])}
    >
      {contributions && <StaleBanner query={query} />}
      <ProfileIdentity user={user} />
      <MetricStrip
        metrics={[
          createMetric('reports', contributions?.reportCount),
          createMetric('prices', contributions?.priceCount),
          user.isMinor
            ? createMetric('corrections', contributions?.correctionCount)
            : createMetric('trades', user.completedTradeCount),
        ]}
      />
      {user.canConfirmAdulthood && <AdulthoodPanel />}
      {user.role === 'moderator' && <ModerationPanel />}
      <RowGroup title={t('groups.settings')}>
        <ListRow
          icon="notifications-outline"
          title={t('rows.alerts')}
          value={t('rows.alertRadius', { radiusKm: user.alertRadiusKm })}
          onPress={() => router.push('/alert-settings')}
        />
        <LanguageRow />
        {!user.isMinor && (
          <ListRow
            icon="ban-outline"
            title={t('rows.blockedUsers')}
            onPress={() => router.push('/blocked-users')}
          />
        )}
      </RowGroup>
      <RowGroup title={t('groups.activity')}>
        <ListRow
          icon="create-outline"
          title={t('rows.corrections')}
          subtitle={
            contributions?.correctionCount
              ? t('rows.approvedCorrections', { count: contributions.correctionCount })
              : undefined
          }
          onPress={() => router.push('/corrections')}
        />
        <OutboxRow />
      </RowGroup>
      <RowGroup title={t('groups.account')}>
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          subtitle={t('about.summary')}
          onPress={() => router.push('/about')}
        />
        <ExportAccountRow />
        <DeleteAccountRow />
      </RowGroup>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('signOut')}
        loading={signOut.isPending}
        onPress={signOut.mutate}
        style={styles.signOut}
      />
      {user.email && (
        <Text variant="caption" color="textSecondary" align="center">
          {user.email}
        </Text>
      )}
      <Text variant="caption" align="center">
        {t('common:nonAffiliation')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOut: { marginVertical: spacing.xs },
});
