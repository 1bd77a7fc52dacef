import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/adapters/files';
import type { ColumnAssignment } from '@/api';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useErrorMessage } from '@/hooks/use-error-message';
import { ApiError } from '@/services/http/api-error';
import { useCreateImport, useImportPreview } from '@/services/imports/import-requests';

import { ColumnsView } from './columns-view';
import { ImportSteps } from './import-steps';
import { PreviewView } from './preview-view';
import { SummaryView } from './summary-view';

const FILE_REFUSAL_STATUSES = [413, 422];

interface FileFlowProps {
  file: LocalFile;
  selectionId: number;
  onPickFile: () => void;
}

/** Takes one file from its preview to its summary. */
export function FileFlow({ file, selectionId, onPickFile }: FileFlowProps) {
  const { t } = useTranslation('imports');
  const getErrorMessage = useErrorMessage();
  const [columns, setColumns] = useState<ColumnAssignment>();
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const query = useImportPreview(file, selectionId, columns);
  const creation = useCreateImport(file);
  const { data: preview, error } = query;

  function applyColumns(assignment: ColumnAssignment) {
    setColumns(assignment);
    setIsEditingColumns(false);
  }

  if (creation.data) return <SummaryView result={creation.data} cards={preview?.cards ?? []} />;

  if (!preview) {
    const isFileRefused =
      error instanceof ApiError && FILE_REFUSAL_STATUSES.includes(error.status ?? 0);
    return (
      <Screen header={<StackHeader overline={file.name} title={t('start.header')} />}>
        <ImportSteps step="file" />
        {isFileRefused ? (
          <EmptyState
            illustration="error"
            title={t('start.refusedTitle')}
            message={getErrorMessage(error)}
            action={{ label: t('start.pickOtherFile'), onPress: onPickFile }}
          />
        ) : (
          <QueryView query={query}>{() => null}</QueryView>
        )}
      </Screen>
    );
  }

  const needsColumns = preview.needsColumns || isEditingColumns;
  return needsColumns ? (
    <ColumnsView
      fileName={file.name}
      preview={preview}
      onSubmit={applyColumns}
      onCancel={preview.needsColumns ? undefined : () => setIsEditingColumns(false)}
    />
  ) : (
    <PreviewView
      fileName={file.name}
      preview={preview}
      isImporting={creation.isPending}
      importError={creation.error}
      onImport={(options) => creation.mutate({ ...options, columns })}
      onEditColumns={() => setIsEditingColumns(true)}
      onPickFile={onPickFile}
    />
  );
}
