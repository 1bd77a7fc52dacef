import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip-group';
import { FieldError } from '@/components/field-error';
import { useCloseConfirmation } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { TextField } from '@/components/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';

const MAX_REASON_LENGTH = 500;

interface ReasonFormProps {
  /** Common reasons, which fill the field with one tap. */
  suggestions: Record<string, string>;
  hint: string;
  submitLabel: string;
  mutation: { isPending: boolean; error: Error | null };
  onSubmit: (reason: string) => void;
  disabled?: boolean;
  children?: ReactNode;
}

export function ReasonForm(props: ReasonFormProps) {
  const { suggestions, hint, submitLabel, mutation, onSubmit, disabled, children } = props;
  const { t } = useTranslation('moderation');
  const getErrorMessage = useErrorMessage();
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isBlank = reason.trim() === '';
  const refusalMessage = mutation.error && getErrorMessage(mutation.error);
  useCloseConfirmation(!isBlank && !Object.values(suggestions).includes(reason));

  function submitReason() {
    setHasSubmitted(true);
    if (!isBlank) onSubmit(reason.trim());
  }

  return (
    <>
      {children}
      <ChipGroup
        accessibilityLabel={t('reason.suggestions')}
        options={Object.values(suggestions).map((label) => ({ value: label, label }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        multiline
        label={t('reason.label')}
        hint={hint}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
      <SheetFooter>
        <FieldError message={hasSubmitted && isBlank ? t('reason.required') : refusalMessage} />
        <Button
          variant="danger"
          label={submitLabel}
          disabled={disabled}
          loading={mutation.isPending}
          onPress={submitReason}
        />
      </SheetFooter>
    </>
  );
}
