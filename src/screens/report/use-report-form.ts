import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { NearbyStore, ReportResult } from '@/api';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';
import type { SubmitOutcome } from '@/services/outbox/outbox';
import { useSubmitWrite } from '@/services/outbox/outbox-hooks';
import { reportWrite } from '@/services/restocks/restock-writes';
import { clearFilters, setRestockView } from '@/stores/restock-filter-store';
import { showToast } from '@/stores/toast-store';

import {
  buildReportPayload,
  createReportValues,
  validateReport,
  type ReportValues,
} from './report-values';

function describeOutcome(outcome: SubmitOutcome<ReportResult>) {
  if (outcome.status === 'queued') return 'queued';
  if (outcome.result.confirmed.length === 0) return 'created';
  return outcome.result.created ? 'partlyMerged' : 'merged';
}

/** Submits through the outbox, asks before discarding input, and returns to the feed. */
export function useReportForm(
  store: NearbyStore | null,
  onInvalid: (values: ReportValues) => void,
) {
  const { t } = useTranslation('report');
  const submission = useSubmitWrite(reportWrite);
  const [defaultValues] = useState(() => createReportValues(store));

  const form = useForm({
    defaultValues,
    // Errors appear on the first submission, then follow each change.
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
    validators: {
      onDynamic({ value }) {
        const fields = validateReport(value);
        return Object.keys(fields).length > 0 ? { fields } : undefined;
      },
    },
    onSubmitInvalid({ value }) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      onInvalid(value);
    },
    onSubmit({ value }) {
      Keyboard.dismiss();
      submission.mutate(buildReportPayload(value, randomUUID(), new Date()), {
        onSuccess(outcome) {
          void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
          const tone = outcome.status === 'queued' ? 'warning' : 'success';
          showToast({ tone, message: t(`outcomes.${describeOutcome(outcome)}`) });
        },
      });
    },
  });

  const hasInput = useStore(
    form.store,
    ({ values }) => values.entries.length > 0 || values.url !== '',
  );
  // From the submission on, the outbox holds the report.
  useLeaveConfirmation(
    hasInput && (submission.isIdle || submission.isError),
    t('discard', { returnObjects: true }),
  );

  useEffect(() => {
    if (!submission.isSuccess) return;
    // A filter could hide the new report.
    clearFilters();
    setRestockView('list');
    router.dismissTo('/');
  }, [submission.isSuccess]);

  return { form, submission };
}
