import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { useOutboxCounts } from '@/services/outbox/outbox-hooks';

export function OutboxRow() {
  const { t } = useTranslation('profile');
  const { pendingCount, failedCount } = useOutboxCounts();
  const details = [
    pendingCount > 0 && t('rows.pendingWrites', { count: pendingCount }),
    failedCount > 0 && t('rows.failedWrites', { count: failedCount }),
  ];
  return (
    <ListRow
      icon={failedCount > 0 ? 'alert-circle-outline' : 'cloud-upload-outline'}
      title={t('rows.outbox')}
      subtitle={details.filter(Boolean).join(' · ') || t('rows.noWrites')}
      destructive={failedCount > 0}
      onPress={() => router.push('/outbox')}
    />
  );
}
