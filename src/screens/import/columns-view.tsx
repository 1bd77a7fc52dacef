import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColumnAssignment, ImportField, ImportPreview } from '@/api';
import { Badge } from '@/components/badge';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip-group';
import { FieldError } from '@/components/field-error';
import { StackHeader } from '@/components/header';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { useAndroidBack } from '@/hooks/use-android-back';

import { ASSIGNABLE_FIELDS, assignField, canIdentifyCards } from './column-rules';
import { ImportSteps } from './import-steps';

interface ColumnsViewProps {
  fileName: string;
  preview: ImportPreview;
  onSubmit: (columns: ColumnAssignment) => void;
  /** Returns to the preview, when the detected columns gave one. */
  onCancel?: () => void;
}

export function ColumnsView({ fileName, preview, onSubmit, onCancel }: ColumnsViewProps) {
  const { t } = useTranslation('imports');
  const [fields, setFields] = useState(preview.columns.fields);
  const [hasHeader, setHasHeader] = useState(preview.columns.hasHeader);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  useAndroidBack(onCancel !== undefined, () => onCancel?.());

  const columns = preview.columnSamples.map(({ firstCell, nextCells }, index) => ({
    title: (hasHeader && firstCell) || t('columns.untitled', { number: index + 1 }),
    sample: [...new Set(hasHeader ? nextCells : [firstCell, ...nextCells])]
      .filter(Boolean)
      .slice(0, 2)
      .join(' · '),
    field: fields[index] ?? null,
  }));
  const editedColumn = editedIndex === null ? undefined : columns[editedIndex];
  const getFieldLabel = (field: ImportField | null) => t(`fields.${field ?? 'ignored'}`);

  function selectField(field: ImportField | null) {
    if (editedIndex !== null) setFields(assignField(fields, editedIndex, field));
    setEditedIndex(null);
  }

  function submitColumns() {
    setIsSubmitted(true);
    if (canIdentifyCards(fields)) onSubmit({ fields, hasHeader });
  }

  return (
    <Screen
      header={<StackHeader overline={fileName} title={t('columns.header')} onBack={onCancel} />}
      footer={
        <>
          <FieldError
            message={isSubmitted && !canIdentifyCards(fields) ? t('columns.incomplete') : null}
          />
          <Button label={t('columns.submit')} onPress={submitColumns} />
        </>
      }
    >
      <ImportSteps step="file" />
      <Banner
        icon="grid-outline"
        tone="accent"
        title={t('columns.title')}
        message={t('columns.message')}
      />
      <RowGroup>
        {columns.map(({ title, sample, field }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={sample}
            accessibilityLabel={`${title}, ${getFieldLabel(field)}`}
            trailing={
              <>
                <Badge label={getFieldLabel(field)} tone={field ? 'accent' : 'textMuted'} />
                <Icon name="chevron-forward" size="sm" color="textMuted" />
              </>
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SwitchRow title={t('columns.hasHeader')} value={hasHeader} onChange={setHasHeader} />
      </RowGroup>
      <Sheet
        visible={editedColumn !== undefined}
        onClose={() => setEditedIndex(null)}
        title={editedColumn?.title ?? ''}
      >
        <Text variant="caption">{editedColumn?.sample}</Text>
        <Text variant="overline">{t('columns.question')}</Text>
        <ChipGroup<ImportField | null>
          accessibilityLabel={t('columns.question')}
          options={[...ASSIGNABLE_FIELDS, null].map((value) => ({
            value,
            label: getFieldLabel(value),
          }))}
          value={editedColumn?.field}
          onChange={selectField}
        />
      </Sheet>
    </Screen>
  );
}
