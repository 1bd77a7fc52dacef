import { useTranslation } from 'react-i18next';

import type { AuditAction, AuditLogEntry, ChangedField } from '@/api';
import { zCorrectionField } from '@/api/zod.gen';
import { Badge } from '@/components/badge';
import { useCorrectionValues } from '@/components/corrections/use-correction-values';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

import { CardHeading, Inset } from './card-parts';
import { RestoreButton } from './restore-button';

const ACTION_TONES: Record<AuditAction, Tone> = {
  approved: 'success',
  rejected: 'textMuted',
  hidden: 'warning',
  restored: 'success',
  suspended: 'danger',
  reinstated: 'success',
  created: 'blue',
  updated: 'blue',
};

const BOOLEAN_FIELDS: readonly ChangedField[] = ['url_verified', 'verified_public', 'listed'];

export function LogEntryCard({ entry }: { entry: AuditLogEntry }) {
  const { t } = useTranslation('moderation');
  const { formatDateTime, formatMoney } = useFormat();
  const { formatValue } = useCorrectionValues();
  const name = entry.subjectName ?? t('deletedUser');

  function formatFieldValue(field: ChangedField, value: string | null): string {
    if (BOOLEAN_FIELDS.includes(field)) return t(value === 'true' ? 'log.yes' : 'log.no');
    if (field === 'price_eur') return formatMoney(value);
    if (field === 'status' && value === 'pending') return t('store.pending');
    // A field that corrections do not cover is plain text, like a name.
    return formatValue(zCorrectionField.catch('name').parse(field), value);
  }

  return (
    <Panel testID="log-entry">
      <CardHeading topic={t(`subjects.${entry.subject}`)} time={entry.createdAt} title={name} />
      {entry.changes.map(({ field, previousValue, value }) => (
        <Inset key={field} label={t(`fields.${field}`)}>
          {previousValue !== null && `${formatFieldValue(field, previousValue)} → `}
          {formatFieldValue(field, value)}
        </Inset>
      ))}
      {entry.reason && <Inset label={t('reason.label')}>{entry.reason}</Inset>}
      <Row wrap justify="space-between">
        <Badge tone={ACTION_TONES[entry.action]} label={t(`log.actions.${entry.action}`)} />
        <Text variant="caption">
          {entry.moderatorName ?? t('deletedUser')} · {formatDateTime(entry.createdAt)}
        </Text>
      </Row>
      {entry.restriction && (
        <RestoreButton variant="secondary" restriction={entry.restriction} name={name} />
      )}
    </Panel>
  );
}
