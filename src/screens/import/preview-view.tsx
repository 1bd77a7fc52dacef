import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import type { CardLanguage, ImportOptions, ImportPreview } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';

import { CorrectionSheets } from './correction-sheets';
import { LanguageSheet } from './language-sheet';
import { CorrectedRow, MatchedRow } from './matched-row';
import {
  buildListItems,
  isCorrectable,
  listRowCorrections,
  summarizePreview,
  type Correction,
  type Corrections,
  type RowItem,
} from './preview-items';
import { PreviewOverview } from './preview-overview';
import { ProblemRow } from './problem-row';
import { RowList } from './row-list';

interface PreviewViewProps {
  fileName: string;
  preview: ImportPreview;
  isImporting: boolean;
  importError: Error | null;
  onImport: (options: ImportOptions) => void;
  onEditColumns: () => void;
  onPickFile: () => void;
}

export function PreviewView(props: PreviewViewProps) {
  const { fileName, preview, isImporting, importError, onImport } = props;
  const { t } = useTranslation('imports');
  const { dialogs } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const [corrections, setCorrections] = useState<Corrections>(new Map());
  const [editedItem, setEditedItem] = useState<RowItem | null>(null);
  const [isAskingLanguage, setIsAskingLanguage] = useState(false);
  const items = useMemo(() => buildListItems(preview.rows, preview.cards), [preview]);
  const summary = summarizePreview(preview, corrections);

  const discardText = t('discard', { returnObjects: true });
  useLeaveConfirmation(corrections.size > 0, discardText);

  async function leavePreview(leave: () => void) {
    if (
      corrections.size === 0 ||
      (await dialogs.confirm({ ...discardText, isDestructive: true }))
    ) {
      leave();
    }
  }

  function setCorrection(rowIndex: number, correction: Correction | null) {
    const updated = new Map(corrections);
    if (correction) updated.set(rowIndex, correction);
    else updated.delete(rowIndex);
    setCorrections(updated);
  }

  function submitImport(language?: CardLanguage) {
    setIsAskingLanguage(false);
    onImport({ language, corrections: listRowCorrections(corrections) });
  }

  async function startImport() {
    const repeatText = t('repeat', { returnObjects: true });
    if (preview.previouslyImportedAt && !(await dialogs.confirm(repeatText))) return;
    if (summary.needsLanguage) setIsAskingLanguage(true);
    else submitImport();
  }

  function renderRow(item: RowItem) {
    const { row, rowIndex, card } = item;
    const correction = corrections.get(rowIndex);
    const editRow = () => setEditedItem(item);
    if (correction) {
      const undoCorrection = () => setCorrection(rowIndex, null);
      return (
        <CorrectedRow row={row} correction={correction} onPress={editRow} onUndo={undoCorrection} />
      );
    }
    if (card) return <MatchedRow row={row} card={card} onPress={editRow} />;
    return <ProblemRow row={row} onPress={isCorrectable(row) ? editRow : undefined} />;
  }

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          overline={fileName}
          title={t('preview.header')}
          actions={
            <IconButton
              icon="folder-open-outline"
              accessibilityLabel={t('start.pickOtherFile')}
              onPress={() => leavePreview(props.onPickFile)}
            />
          }
        />
      }
      footer={
        <>
          {importError && (
            <Banner
              icon="alert-circle-outline"
              tone="danger"
              title={t('preview.failed')}
              message={getErrorMessage(importError)}
            />
          )}
          <Button
            label={
              summary.matchedCount > 0
                ? t('preview.submit', { count: summary.matchedCount })
                : t('preview.nothingToImport')
            }
            loading={isImporting}
            disabled={summary.matchedCount === 0}
            onPress={startImport}
          />
        </>
      }
    >
      <RowList
        items={items}
        renderRow={renderRow}
        header={
          <PreviewOverview
            preview={preview}
            summary={summary}
            onEditColumns={() => leavePreview(props.onEditColumns)}
          />
        }
      />
      <CorrectionSheets
        row={editedItem?.row}
        onCorrect={(correction) => editedItem && setCorrection(editedItem.rowIndex, correction)}
        onClose={() => setEditedItem(null)}
      />
      <LanguageSheet
        visible={isAskingLanguage}
        onClose={() => setIsAskingLanguage(false)}
        onSubmit={submitImport}
      />
    </Screen>
  );
}
