import { useTranslation } from 'react-i18next';

import type { Suspension } from '@/api';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useSignOut } from '@/services/session/use-sign-out';

/** Replaces every route, because the server refuses a suspended user's other requests. */
export function SuspendedScreen({ suspension }: { suspension: Suspension }) {
  const { t } = useTranslation('outbox');
  const signOut = useSignOut();
  return (
    <Screen>
      <EmptyState
        illustration="safety"
        title={t('suspendedTitle')}
        message={suspension.reason ?? undefined}
        secondaryAction={{ label: t('signOut.confirm'), onPress: () => signOut.mutate() }}
      />
    </Screen>
  );
}
