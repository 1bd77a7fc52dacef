import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { PendingRegistration } from '@/services/auth/auth-mutations';
import {
  dismissOnboarding,
  useIsRefusedForAge,
  useOnboardingStore,
} from '@/stores/onboarding-store';
import { useSessionStore } from '@/stores/session-store';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { NameStep } from './name-step';
import { SignInLayout } from './sign-in-layout';

export function SignInScreen() {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const { isDismissed, answers } = useOnboardingStore();
  const isRefused = useIsRefusedForAge();
  const endReason = useSessionStore((state) => state.endReason);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [registration, setRegistration] = useState<PendingRegistration | null>(null);
  const [restartError, setRestartError] = useState<Error | null>(null);

  function restartSignIn(error: Error | null = null) {
    setIsCodeSent(false);
    setRegistration(null);
    setRestartError(error);
  }

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
    setRestartError(null);
  }

  function discardAnswers(error: Error) {
    dismissOnboarding(null);
    setRestartError(error);
  }

  if (isRefused || (!isDismissed && !endReason)) return <Redirect href="/onboarding" />;
  if (registration && answers) {
    return (
      <NameStep
        registration={registration}
        answers={answers}
        onRestart={restartSignIn}
        onAnswersRefused={discardAnswers}
      />
    );
  }
  if (registration) {
    return (
      <SignInLayout
        illustration="search"
        title={t('noAccount.title')}
        message={t('noAccount.message')}
      >
        {restartError && <Banner title={getErrorMessage(restartError)} />}
        <Button label={t('noAccount.create')} onPress={() => router.push('/onboarding')} />
        <Button variant="secondary" label={t('noAccount.changeEmail')} onPress={restartSignIn} />
      </SignInLayout>
    );
  }
  if (isCodeSent)
    return <CodeStep email={email} onResolved={setRegistration} onBack={restartSignIn} />;

  const sessionNotice = endReason && t('sessionExpired');
  return (
    <EmailStep
      initialEmail={email}
      notice={restartError ? getErrorMessage(restartError) : sessionNotice}
      onCodeSent={showCodeStep}
      onResolved={setRegistration}
    />
  );
}
