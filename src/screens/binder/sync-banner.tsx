import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { useBinderSync } from '@/services/binder/binder-hooks';
import { binderWrite } from '@/services/binder/binder-write';
import { useQueuedWrites } from '@/services/outbox/outbox-hooks';

/** Renders only while the binder on this device may differ from the server's. */
export function SyncBanner() {
  const { t } = useTranslation(['binder', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { error, refetch } = useBinderSync();
  const writes = useQueuedWrites(binderWrite);
  const failedCount = writes.filter((write) => write.failure).length;

  if (failedCount > 0) {
    const action = { label: t('sync.review'), onPress: () => router.push('/outbox') };
    return (
      <Banner tone="danger" title={t('sync.failed', { count: failedCount })} action={action} />
    );
  }
  if (isOnline && !error) return null;

  const statusMessage = isOnline ? getErrorMessage(error) : t('sync.offlineMessage');
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t(isOnline ? 'common:states.staleError' : 'common:states.staleOffline')}
      message={writes.length > 0 ? t('sync.pending', { count: writes.length }) : statusMessage}
      action={
        isOnline ? { label: t('common:actions.retry'), onPress: () => void refetch() } : undefined
      }
    />
  );
}
