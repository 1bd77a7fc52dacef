import { useTranslation } from 'react-i18next';

import type { Suspension } from '@/api';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Panel } from '@/components/panel';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { DeleteAccountRow, ExportAccountRow } from '@/screens/profile/account-data-rows';
import { ContactRow } from '@/screens/profile/contact-row';
import { useAccount } from '@/services/account/account-context';
import { useSignOut } from '@/services/session/use-sign-out';
import { currentUserQuery } from '@/services/users/current-user';

/** Replaces every route, because the server refuses a suspended user's other requests. */
export function SuspendedScreen({ suspension }: { suspension: Suspension }) {
  const { t } = useTranslation('profile');
  const { formatDate } = useFormat();
  const { queryClient } = useAccount();
  const signOut = useSignOut();
  return (
    <Screen onRefresh={() => queryClient.refetchQueries(currentUserQuery)}>
      <EmptyState
        illustration="safety"
        title={t('suspension.title')}
        message={t('suspension.message', { date: formatDate(suspension.suspendedAt) })}
      />
      {suspension.reason && (
        <Panel tone="danger" title={t('suspension.reason')}>
          <Text>{suspension.reason}</Text>
        </Panel>
      )}
      <RowGroup>
        <ContactRow title={t('suspension.appeal')} />
        <ExportAccountRow />
        <DeleteAccountRow />
      </RowGroup>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('signOut')}
        loading={signOut.isPending}
        onPress={signOut.mutate}
      />
    </Screen>
  );
}
