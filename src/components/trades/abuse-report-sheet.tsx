import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AbuseReason, AbuseTargetType } from '@/api';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSubmitWrite } from '@/services/outbox/outbox-hooks';
import { abuseReportWrite } from '@/services/trades/safety';
import { showToast } from '@/stores/toast-store';

import { Button } from '../button';
import { ChipGroup } from '../chip-group';
import { FieldError } from '../field-error';
import { Sheet, useCloseConfirmation } from '../sheet';
import { SheetFooter } from '../sheet-body';
import { Text } from '../text';
import { TextField } from '../text-field';

export interface AbuseTarget {
  type: AbuseTargetType;
  id: string;
}

const MAX_COMMENT_LENGTH = 500;
const COLLECTOR_REASONS: AbuseReason[] = ['scam', 'harassment', 'inappropriate', 'spam', 'other'];
const RESTOCK_REASONS: AbuseReason[] = ['false_information', 'scam', 'spam', 'other'];

function AbuseReportForm({ target, onSent }: { target: AbuseTarget; onSent: () => void }) {
  const { t } = useTranslation('trades');
  const getErrorMessage = useErrorMessage();
  const submission = useSubmitWrite(abuseReportWrite);
  const [reason, setReason] = useState<AbuseReason | null>(null);
  const [comment, setComment] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const reasons = target.type === 'restock_report' ? RESTOCK_REASONS : COLLECTOR_REASONS;
  useCloseConfirmation(comment.trim() !== '');

  function submitReport() {
    setHasSubmitted(true);
    if (!reason) return;
    submission.mutate(
      { targetType: target.type, targetId: target.id, reason, comment },
      {
        onSuccess({ status }) {
          showToast({
            message: t(`abuse.${status}`),
            tone: status === 'sent' ? 'success' : 'warning',
          });
          onSent();
        },
      },
    );
  }

  return (
    <>
      <Text color="textSecondary">{t('abuse.note')}</Text>
      <ChipGroup
        accessibilityLabel={t('abuse.reason')}
        options={reasons.map((value) => ({ value, label: t(`abuse.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <FieldError message={hasSubmitted && !reason ? t('abuse.reasonRequired') : null} />
      <TextField
        multiline
        label={t('abuse.comment')}
        maxLength={MAX_COMMENT_LENGTH}
        value={comment}
        onChangeText={setComment}
      />
      <SheetFooter>
        <FieldError message={submission.error && getErrorMessage(submission.error)} />
        <Button label={t('abuse.send')} loading={submission.isPending} onPress={submitReport} />
      </SheetFooter>
    </>
  );
}

interface AbuseReportSheetProps {
  /** Null closes the sheet. */
  target: AbuseTarget | null;
  onClose: () => void;
}

export function AbuseReportSheet({ target, onClose }: AbuseReportSheetProps) {
  const { t } = useTranslation('trades');
  return (
    <Sheet
      visible={target !== null}
      title={t(`abuse.titles.${target?.type ?? 'user'}`)}
      onClose={onClose}
    >
      {target && <AbuseReportForm key={target.id} target={target} onSent={onClose} />}
    </Sheet>
  );
}
