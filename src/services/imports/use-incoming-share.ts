import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import type { LocalFile } from '@/adapters/files';
import {
  clearPendingShare,
  selectImportFile,
  useImportFileStore,
} from '@/stores/import-file-store';
import { showToast } from '@/stores/toast-store';

// Android's content URIs rarely end with a file name, so only a plain one is kept.
const FILE_NAME_PATTERN = /\/([\w.-]+\.\w+)$/;

function describeOpenedFile(uri: string): LocalFile {
  return { uri, name: FILE_NAME_PATTERN.exec(uri)?.[1] ?? 'collection.csv', mimeType: 'text/csv' };
}

/** Opens a shared file in Import. It runs under an account, so a share waits for sign-in. */
export function useIncomingShare(): void {
  const { t } = useTranslation('imports');
  const { incomingShare } = useAdapters();
  const pendingShare = useImportFileStore((state) => state.pendingShare);

  useEffect(() => {
    async function openShare(openedUri: string | null) {
      const file = openedUri
        ? describeOpenedFile(openedUri)
        : await incomingShare.takeFile().catch(() => null);
      if (file) selectImportFile(file);
      else showToast({ message: t('start.unreadableFile'), tone: 'danger' });
      router.navigate('/import');
    }

    if (!pendingShare) return;
    clearPendingShare();
    void openShare(pendingShare.openedUri);
  }, [incomingShare, pendingShare, t]);
}
