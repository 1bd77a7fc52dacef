import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters/adapters-context';
import { useIncomingShare } from '@/services/imports/use-incoming-share';
import { useImportFileStore } from '@/stores/import-file-store';

/** Opens the screen of a tapped notification or a shared file. An open sheet would cover it. */
export function useExternalNavigation(): void {
  const { notifications } = useAdapters();
  const { dismissAll } = useBottomSheetModal();
  const hasPendingShare = useImportFileStore((state) => state.pendingShare !== null);
  useIncomingShare();

  useEffect(() => {
    if (hasPendingShare) dismissAll();
  }, [hasPendingShare, dismissAll]);

  useEffect(
    () =>
      notifications.onOpen((path) => {
        dismissAll();
        router.push(path);
      }),
    [notifications, dismissAll],
  );
}
