import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Restriction, StoreContent } from '@/api';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useAddRestriction } from '@/services/moderation/moderation-mutations';

import { createSheetCallbacks } from './action-callbacks';
import { useReportDetails } from './card-parts';
import { ReasonForm } from './reason-form';
import { RestoreButton } from './restore-button';

interface ContentRow {
  restriction: Restriction;
  title: string;
  details: string;
  hiddenAt: string | null;
}

function HideForm({ row, onDone }: { row: ContentRow; onDone: () => void }) {
  const { t } = useTranslation('moderation');
  const mutation = useAddRestriction(row.restriction, createSheetCallbacks(t('hide.done'), onDone));
  return (
    <ReasonForm
      suggestions={t('suggestions.content', { returnObjects: true })}
      hint={t('reason.loggedAndExported')}
      submitLabel={t('hide.action')}
      mutation={mutation}
      onSubmit={mutation.mutate}
    >
      <Text color="textSecondary">{`${row.title} · ${row.details}`}</Text>
    </ReasonForm>
  );
}

export function StoreContentLists({ content: { reports, prices } }: { content: StoreContent }) {
  const { t } = useTranslation('moderation');
  const { formatMoney, formatTimeAgo } = useFormat();
  const getReportDetails = useReportDetails();
  const now = useNow();
  const [rowToHide, setRowToHide] = useState<ContentRow | null>(null);
  const closeSheet = () => setRowToHide(null);

  function renderRow(row: ContentRow) {
    const { restriction, title, details, hiddenAt } = row;
    const name = `${title}, ${details}`;
    return (
      <ListRow
        key={restriction.targetId}
        icon={hiddenAt ? 'eye-off-outline' : undefined}
        title={title}
        subtitle={hiddenAt ? `${t('log.actions.hidden')} · ${details}` : details}
        trailing={
          hiddenAt ? (
            <RestoreButton variant="text" restriction={restriction} name={name} />
          ) : (
            <Button
              variant="text"
              label={t('hide.action')}
              accessibilityLabel={`${t('hide.action')}, ${name}`}
              onPress={() => setRowToHide(row)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      {reports.length > 0 && (
        <RowGroup title={t('store.reports')}>
          {reports.map((report) =>
            renderRow({
              restriction: { type: 'restock_report', targetId: report.id },
              title: report.productNames.join(', '),
              details: getReportDetails(report),
              hiddenAt: report.hiddenAt,
            }),
          )}
        </RowGroup>
      )}
      {prices.length > 0 && (
        <RowGroup title={t('store.prices')}>
          {prices.map(({ id, productName, priceEur, createdAt, hiddenAt }) =>
            renderRow({
              restriction: { type: 'price', targetId: id },
              title: productName,
              details: `${formatMoney(priceEur)} · ${formatTimeAgo(createdAt, now)}`,
              hiddenAt,
            }),
          )}
        </RowGroup>
      )}
      {reports.length + prices.length === 0 && (
        <Text variant="caption" align="center">
          {t('store.noContent')}
        </Text>
      )}
      <Sheet visible={rowToHide !== null} onClose={closeSheet} title={t('hide.title')}>
        {rowToHide && (
          <HideForm key={rowToHide.restriction.targetId} row={rowToHide} onDone={closeSheet} />
        )}
      </Sheet>
    </>
  );
}
