import { useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { zSignInCodeRequest } from '@/api/zod.gen';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Panel } from '@/components/panel';
import { TextField } from '@/components/text-field';
import { useCodeRequest, type PendingRegistration } from '@/services/auth/auth-mutations';

import { AppleSignIn } from './apple-sign-in';
import { isRefusal, RequestError } from './request-error';
import { SignInLayout } from './sign-in-layout';

interface EmailStepProps {
  initialEmail: string;
  /** Why the user is asked to sign in again. */
  notice: string | null;
  onCodeSent: (email: string) => void;
  onResolved: (registration: PendingRegistration | null) => void;
}

function isValidEmail(text: string): boolean {
  return zSignInCodeRequest.shape.email.safeParse(text.trim()).success;
}

export function EmailStep({ initialEmail, notice, onCodeSent, onResolved }: EmailStepProps) {
  const { t } = useTranslation('signIn');
  const codeRequest = useCodeRequest();
  const form = useForm({
    defaultValues: { email: initialEmail },
    onSubmit: ({ value }) => {
      const email = value.email.trim();
      codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
    },
  });

  // The server also refuses reserved domains, such as `.test`.
  const isAddressRefused =
    isRefusal(codeRequest.error) && codeRequest.error.code === 'invalid_request';

  function submitForm() {
    if (!codeRequest.isPending) void form.handleSubmit();
  }

  return (
    <SignInLayout illustration="restocks" title={t('email.title')} message={t('email.message')}>
      {notice !== null && !codeRequest.error && <Banner title={notice} />}
      {!isAddressRefused && <RequestError error={codeRequest.error} onRetry={submitForm} />}
      <Panel tone="accent">
        <form.Field
          name="email"
          validators={{
            onSubmit: ({ value }) => (isValidEmail(value) ? undefined : t('email.invalid')),
          }}
        >
          {(field) => (
            <TextField
              label={t('email.label')}
              placeholder={t('email.placeholder')}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="send"
              value={field.state.value}
              onChangeText={(text) => {
                field.handleChange(text);
                if (isAddressRefused) codeRequest.reset();
              }}
              onSubmitEditing={submitForm}
              error={isAddressRefused ? t('email.invalid') : field.state.meta.errors[0]}
            />
          )}
        </form.Field>
        <Button label={t('email.submit')} loading={codeRequest.isPending} onPress={submitForm} />
        <AppleSignIn onResolved={onResolved} />
      </Panel>
    </SignInLayout>
  );
}
