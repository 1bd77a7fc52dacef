import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { operatorQuery } from '@/services/profile/profile-queries';
import { showToast } from '@/stores/toast-store';

export function ContactRow({ title }: { title: string }) {
  const { t } = useTranslation(['profile', 'common']);
  const query = useQuery(operatorQuery);
  const address = query.data?.contactEmail;

  function composeEmail() {
    openURL(`mailto:${address}`).catch(() =>
      showToast({ tone: 'warning', message: t('contact.noMailApp', { address }) }),
    );
  }

  return (
    <ListRow
      icon="mail-outline"
      title={title}
      subtitle={address ?? t(query.isFetching ? 'common:states.loading' : 'contact.unavailable')}
      onPress={address ? composeEmail : () => void query.refetch()}
    />
  );
}
