import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import { exportBinder, type CsvFile } from '@/api';
import { translateError } from '@/locales/translate-error';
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
  return useShareCsv(t('export.fileName'), async () => (await exportBinder()).data);
}
