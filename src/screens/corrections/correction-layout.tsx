import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { navigateBack, StackHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';
import { showToast } from '@/stores/toast-store';

import type { CorrectionSubmission } from './use-correction-submission';

interface CorrectionLayoutProps {
  title: string;
  overline?: string;
  submission: CorrectionSubmission;
  hasInput: boolean;
  /** For a long form, whose invalid field can be out of view. */
  isInvalid?: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The page of a suggestion form. It closes once the suggestion is saved, and asks before losing input. */
export function CorrectionLayout(props: CorrectionLayoutProps) {
  const { title, overline, submission, hasInput, isInvalid, onSubmit, children } = props;
  const { t } = useTranslation('corrections');
  const { data: outcome, isPending } = submission.mutation;

  useLeaveConfirmation(
    hasInput && !outcome && !isPending,
    t('form.discard', { returnObjects: true }),
  );

  useEffect(() => {
    if (!outcome) return;
    showToast({
      tone: outcome.status === 'sent' ? 'success' : 'warning',
      message: t(`form.${outcome.status}`),
      action: { label: t('form.track'), onPress: () => router.navigate('/corrections') },
    });
    navigateBack();
  }, [outcome, t]);

  return (
    <Screen
      header={<StackHeader overline={overline ?? t('overline')} title={title} />}
      footer={
        <>
          {submission.formError && <Banner tone="danger" title={submission.formError} />}
          <FieldError message={isInvalid ? t('form.invalid') : null} />
          <Button
            label={t('form.submit')}
            loading={isPending || outcome !== undefined}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
      <Text variant="caption" align="center">
        {t('form.review')}
      </Text>
    </Screen>
  );
}
