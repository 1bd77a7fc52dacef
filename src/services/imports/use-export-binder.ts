import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import { exportBinder, type CsvFile } from '@/api';
import { translateError } from '@/locales/translate-error';
import { useAccount } from '@/services/account/account-context';
import { isPendingBinderWrite } from '@/services/binder/binder-write';
import { ApiError } from '@/services/http/api-error';
import { showToast } from '@/stores/toast-store';

/** Opens the share sheet with the file of `loadFile`, or shows the failure in a toast. */
export function useShareCsv(name: string, loadFile: () => Promise<CsvFile>) {
  const { files } = useAdapters();
  const { language } = useTranslation().i18n;
  return useMutation({
    mutationFn: async () =>
      files.shareTextFile({ name, mimeType: 'text/csv', ...(await loadFile()) }),
    onError: (error) => showToast({ message: translateError(error, language), tone: 'danger' }),
  });
}

export function useExportBinder() {
  const { t } = useTranslation('imports');
  const { outbox } = useAccount();
  return useShareCsv(t('export.fileName'), async () => {
    // The server writes the file, which would lack the edits that it has not received.
    if (outbox.store.getState().writes.some(isPendingBinderWrite)) {
      outbox.flush();
      throw new ApiError('binder_edits_unsent');
    }
    return (await exportBinder()).data;
  });
}
