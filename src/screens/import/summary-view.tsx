import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportCard, ImportResult } from '@/api';
import { Button } from '@/components/button';
import { CardImage } from '@/components/cards/card-image';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { MetricStrip } from '@/components/metric-strip';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { useFormat } from '@/hooks/use-format';
import { useShareCsv } from '@/services/imports/use-export-binder';

import { ImportSteps } from './import-steps';
import { buildListItems } from './preview-items';
import { ProblemRow } from './problem-row';
import { RowList } from './row-list';

const SHOWN_CARD_COUNT = 4;
const SHOWN_CARD_WIDTH = 64;

export function SummaryView({ result, cards }: { result: ImportResult; cards: ImportCard[] }) {
  const { t } = useTranslation('imports');
  const { formatInteger } = useFormat();
  const { counts, unmatchedRows, unmatchedFile } = result;
  const items = useMemo(() => buildListItems(unmatchedRows, []), [unmatchedRows]);
  const unmatchedExport = useShareCsv(t('summary.fileName'), async () => unmatchedFile);
  const hasUnmatchedRows = counts.unmatchedCount > 0;
  const metrics = [
    { key: 'copies', count: counts.copyCount },
    { key: 'wants', count: counts.wantCount },
    { key: 'skipped', count: counts.skippedCount },
  ] as const;
  // `matchedCount` counts rows, and a row can hold several copies or a want.
  const isOneCopyPerRow = counts.copyCount === counts.matchedCount && counts.wantCount === 0;
  const isTitleSufficient = isOneCopyPerRow && counts.skippedCount === 0;
  const completeTitle = t(isOneCopyPerRow ? 'summary.allAdded' : 'summary.rowsImported', {
    count: counts.matchedCount,
  });
  const completeMessage = t(
    counts.wantCount > 0 ? 'summary.completeWithWantsMessage' : 'summary.completeMessage',
  );

  return (
    <Screen
      scroll={false}
      header={<StackHeader overline={t('overline')} title={t('summary.header')} />}
      footer={
        <>
          {hasUnmatchedRows && (
            <Button
              variant="secondary"
              icon="share-outline"
              label={t('summary.exportUnmatched')}
              loading={unmatchedExport.isPending}
              onPress={unmatchedExport.mutate}
            />
          )}
          <Button label={t('summary.openBinder')} onPress={() => router.dismissTo('/binder')} />
        </>
      }
    >
      <RowList
        items={items}
        renderRow={({ row }) => <ProblemRow row={row} />}
        header={
          <>
            <ImportSteps step="done" />
            <EmptyState
              compact={hasUnmatchedRows}
              illustration="done"
              title={
                hasUnmatchedRows
                  ? `${t('summary.added', { count: counts.matchedCount })}, ${t('summary.unmatched', { count: counts.unmatchedCount })}`
                  : completeTitle
              }
              message={hasUnmatchedRows ? t('summary.partialMessage') : completeMessage}
            />
            {!hasUnmatchedRows && (
              <Row gap="xs" justify="center">
                {cards.slice(0, SHOWN_CARD_COUNT).map((card) => (
                  <CardImage key={card.id} card={card} width={SHOWN_CARD_WIDTH} />
                ))}
              </Row>
            )}
            {!isTitleSufficient && (
              <MetricStrip
                metrics={metrics
                  .filter(({ count }) => count > 0)
                  .map(({ key, count }) => ({
                    label: t(`metrics.${key}`, { count }),
                    value: formatInteger(count),
                  }))}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
