import { useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Panel } from '@/components/panel';
import { TextField } from '@/components/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { isValidDisplayName, MAX_DISPLAY_NAME_LENGTH } from '@/lib/display-name';
import { useRegistration, type PendingRegistration } from '@/services/auth/auth-mutations';
import type { OnboardingAnswers } from '@/stores/onboarding-store';

import { isRefusal, RequestError } from './request-error';
import { SignInLayout } from './sign-in-layout';

interface NameStepProps {
  registration: PendingRegistration;
  answers: OnboardingAnswers;
  /** Returns to the email step, with the error that invalidated the registration, if any. */
  onRestart: (error: Error | null) => void;
  /** The server refused the birth year or the home, which only onboarding can change. */
  onAnswersRefused: (error: Error) => void;
}

const RESTART_ERROR_CODES = ['registration_expired', 'account_exists'];
const ANSWER_ERROR_CODES = [
  'postcode_not_found',
  'position_not_covered',
  'geolocation_not_allowed',
  'under_minimum_age',
];

export function NameStep({ registration, answers, onRestart, onAnswersRefused }: NameStepProps) {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const mutation = useRegistration();
  const isNameRefused = isRefusal(mutation.error) && mutation.error.code === 'objectionable_text';
  const { registrationToken, suggestedName } = registration;
  const form = useForm({
    defaultValues: { displayName: suggestedName },
    onSubmit: ({ value }) =>
      mutation.mutate(
        { ...answers, registrationToken, displayName: value.displayName.trim() },
        {
          onError: (error) => {
            if (!isRefusal(error)) return;
            if (RESTART_ERROR_CODES.includes(error.code)) onRestart(error);
            if (ANSWER_ERROR_CODES.includes(error.code)) onAnswersRefused(error);
          },
        },
      ),
  });

  function submitForm() {
    if (!mutation.isPending) void form.handleSubmit();
  }

  return (
    <SignInLayout
      illustration="binder"
      title={t('name.title')}
      message={t('name.message')}
      onBack={() => onRestart(null)}
    >
      {!isNameRefused && <RequestError error={mutation.error} onRetry={submitForm} />}
      <Panel tone="accent">
        <form.Field
          name="displayName"
          validators={{
            onSubmit: ({ value }) => (isValidDisplayName(value) ? undefined : t('name.invalid')),
          }}
        >
          {(field) => (
            <TextField
              label={t('name.label')}
              hint={t('name.hint')}
              autoFocus
              autoComplete="nickname"
              autoCorrect={false}
              returnKeyType="done"
              maxLength={MAX_DISPLAY_NAME_LENGTH}
              value={field.state.value}
              onChangeText={(text) => {
                field.handleChange(text);
                if (isNameRefused) mutation.reset();
              }}
              onSubmitEditing={submitForm}
              error={isNameRefused ? getErrorMessage(mutation.error) : field.state.meta.errors[0]}
            />
          )}
        </form.Field>
        <Button label={t('name.submit')} loading={mutation.isPending} onPress={submitForm} />
      </Panel>
    </SignInLayout>
  );
}
