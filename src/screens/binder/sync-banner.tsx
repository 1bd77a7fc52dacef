import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { useBinderSync } from '@/services/binder/binder-hooks';
import { binderWrite } from '@/services/binder/binder-write';
import { useQueuedWrites } from '@/services/outbox/outbox-hooks';

export function RefusedEditsBanner() {
  const { t } = useTranslation('binder');
  const count = useQueuedWrites(binderWrite).filter((write) => write.failure).length;
  const action = { label: t('sync.review'), onPress: () => router.push('/outbox') };
  return count > 0 && <Banner tone="danger" title={t('sync.failed', { count })} action={action} />;
}

/** Renders only while the binder on this device may differ from the server's. */
export function SyncBanner() {
  const { t } = useTranslation(['binder', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { error, refetch } = useBinderSync();
  const writes = useQueuedWrites(binderWrite);

  if (writes.some((write) => write.failure)) return <RefusedEditsBanner />;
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
