import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Panel } from '@/components/panel';
import { Text } from '@/components/text';
import { sizes, spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import {
  useCodeRequest,
  useEmailSignIn,
  type PendingRegistration,
} from '@/services/auth/auth-mutations';
import { showToast } from '@/stores/toast-store';

import { CODE_LENGTH, CodeField } from './code-field';
import { isRefusal, RequestError } from './request-error';
import { SignInLayout } from './sign-in-layout';
import { useCountdown } from './use-countdown';

interface CodeStepProps {
  email: string;
  onResolved: (registration: PendingRegistration | null) => void;
  onBack: () => void;
}

const RESEND_DELAY_SECONDS = 30;

export function CodeStep({ email, onResolved, onBack }: CodeStepProps) {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const signIn = useEmailSignIn();
  const codeRequest = useCodeRequest();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const refusal = isRefusal(signIn.error) ? signIn.error : null;

  function submitCode(digits: string) {
    signIn.mutate(
      { email, code: digits },
      {
        onSuccess: onResolved,
        onError: (error) => {
          if (isRefusal(error)) setCode('');
        },
      },
    );
  }

  function changeCode(digits: string) {
    if (signIn.isPending || digits === code) return;
    setCode(digits);
    signIn.reset();
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        signIn.reset();
        restartCountdown();
        showToast({ message: t('code.resent') });
      },
    });
  }

  return (
    <SignInLayout
      illustration="safety"
      title={t('code.title')}
      message={t('code.message', { email })}
      onBack={onBack}
    >
      {!refusal && <RequestError error={signIn.error} onRetry={() => submitCode(code)} />}
      <RequestError error={codeRequest.error} onRetry={resendCode} />
      <Panel tone="accent">
        <CodeField
          label={t('code.label')}
          value={code}
          error={refusal && getErrorMessage(refusal)}
          onChange={changeCode}
        />
        <Button
          label={t('code.submit')}
          loading={signIn.isPending}
          disabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
        <View style={styles.resend}>
          {remainingSeconds > 0 ? (
            <Text variant="caption" align="center" style={styles.countdown}>
              {t('code.resendIn', { seconds: remainingSeconds })}
            </Text>
          ) : (
            <Button
              variant="text"
              label={t('code.resend')}
              loading={codeRequest.isPending}
              onPress={resendCode}
            />
          )}
        </View>
      </Panel>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  // The touch target already has the height of a margin.
  resend: { marginVertical: -spacing.xs },
  // As tall as the button that replaces it.
  countdown: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
