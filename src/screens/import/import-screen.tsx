import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import { clearImportFile, selectImportFile, useImportFileStore } from '@/stores/import-file-store';
import { showToast } from '@/stores/toast-store';

import { FileFlow } from './file-flow';
import { StartView } from './start-view';

export function ImportScreen() {
  const { t } = useTranslation('imports');
  const { files } = useAdapters();
  const selection = useImportFileStore((state) => state.selection);
  useEffect(() => clearImportFile, []);

  async function pickFile() {
    try {
      const file = await files.pickCsv();
      if (file) selectImportFile(file);
    } catch {
      showToast({ message: t('start.unreadableFile'), tone: 'danger' });
    }
  }

  if (!selection) return <StartView onPickFile={pickFile} />;
  return (
    <FileFlow
      key={selection.id}
      selectionId={selection.id}
      file={selection.file}
      onPickFile={pickFile}
    />
  );
}
