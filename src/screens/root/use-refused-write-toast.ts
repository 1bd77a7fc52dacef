import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutboxCounts } from '@/services/outbox/outbox-hooks';
import { showToast } from '@/stores/toast-store';

/** A queued write can be refused long after its form has closed, so the refusal is announced. */
export function useRefusedWriteToast(): void {
  const { t } = useTranslation('outbox');
  const { failedCount } = useOutboxCounts();
  const isOutboxOpen = usePathname() === '/outbox';
  const previousFailedCount = useRef(failedCount);

  useEffect(() => {
    if (failedCount > previousFailedCount.current && !isOutboxOpen) {
      showToast({
        tone: 'danger',
        message: t('refused'),
        action: { label: t('showRefused'), onPress: () => router.navigate('/outbox') },
      });
    }
    previousFailedCount.current = failedCount;
  }, [failedCount, isOutboxOpen, t]);
}
