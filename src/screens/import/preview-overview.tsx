import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '@/api';
import { Banner } from '@/components/banner';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { MetricStrip } from '@/components/metric-strip';
import { RowGroup } from '@/components/row-group';
import { useFormat } from '@/hooks/use-format';

import { hasQuantityColumn, listIgnoredColumns } from './column-rules';
import { ImportSteps } from './import-steps';
import { groupUnreadableCells, type summarizePreview } from './preview-items';

interface PreviewOverviewProps {
  preview: ImportPreview;
  summary: ReturnType<typeof summarizePreview>;
  onEditColumns: () => void;
}

export function PreviewOverview({ preview, summary, onEditColumns }: PreviewOverviewProps) {
  const { t } = useTranslation('imports');
  const { formatDate, formatInteger } = useFormat();
  const { appName, previouslyImportedAt, rows, columns } = preview;
  const ignoredColumns = listIgnoredColumns(preview);
  const unreadableFields = useMemo(() => groupUnreadableCells(rows), [rows]);

  return (
    <>
      <ImportSteps step="preview" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="document-text-outline" />}
          title={appName ? t('preview.detectedApp', { appName }) : t('preview.genericFile')}
          subtitle={`${t('rowCount', { count: rows.length })} · ${t('preview.editColumns')}`}
          onPress={onEditColumns}
        />
      </RowGroup>
      <MetricStrip
        metrics={[
          {
            label: t('metrics.matched', { count: summary.matchedCount }),
            value: formatInteger(summary.matchedCount),
            tone: 'success',
          },
          {
            label: t('metrics.unmatched', { count: summary.unmatchedCount }),
            value: formatInteger(summary.unmatchedCount),
            tone: summary.unmatchedCount > 0 ? 'warning' : 'textMuted',
          },
          {
            label: t('metrics.skipped', { count: summary.skippedCount }),
            value: formatInteger(summary.skippedCount),
            tone: 'textMuted',
          },
        ]}
      />
      {previouslyImportedAt && (
        <Banner
          icon="repeat-outline"
          tone="warning"
          title={t('preview.repeatTitle', { date: formatDate(previouslyImportedAt) })}
          message={t('repeat.message')}
        />
      )}
      {!hasQuantityColumn(columns.fields) && (
        <Banner
          icon="information-circle-outline"
          tone="blue"
          title={t('preview.noQuantityTitle')}
          message={t('preview.noQuantityMessage')}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          icon="information-circle-outline"
          tone="blue"
          title={t('preview.ignoredColumnsTitle', {
            count: ignoredColumns.length,
            columns: ignoredColumns.join(', '),
          })}
          message={t('preview.ignoredColumnsMessage')}
        />
      )}
      {unreadableFields.map(({ field, text, line, count }) => (
        <Banner
          key={field}
          icon="alert-circle-outline"
          tone="warning"
          title={t('unreadable.title', { field: t(`fields.${field}`), text })}
          message={`${t('unreadable.location', { count, line })} ${t(
            field === 'condition' || field === 'language'
              ? `unreadable.${field}`
              : 'unreadable.other',
          )}`}
        />
      ))}
    </>
  );
}
