import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import { EmptyState } from '@/components/empty-state';
import type { HomeChoice } from '@/components/home/home-picker';
import { Screen } from '@/components/screen';
import { canUseGeolocation, getAgeGroup, getCurrentYear, type Birth } from '@/lib/age';
import {
  dismissOnboarding,
  recordAgeRefusal,
  useIsRefusedForAge,
  type OnboardingAnswers,
} from '@/stores/onboarding-store';

import { AgeStep } from './age-step';
import { LocationStep } from './location-step';
import { NotificationsStep } from './notifications-step';
import { WelcomeStep } from './welcome-step';

function openSignIn(answers: OnboardingAnswers | null) {
  dismissOnboarding(answers);
  // Sign-in is under this screen when it found no account for a verified identity.
  router.dismissTo('/sign-in');
}

export function OnboardingScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { dialogs } = useAdapters();
  const isRefused = useIsRefusedForAge();
  const [stepIndex, setStepIndex] = useState(0);
  const [birth, setBirth] = useState<Birth | null>(null);
  const [home, setHome] = useState<HomeChoice | null>(null);
  const currentYear = getCurrentYear();
  const showNextStep = () => setStepIndex(stepIndex + 1);
  const showPreviousStep = () => setStepIndex(stepIndex - 1);

  /** A refusal lasts for years, so a typo must not cause one. The question names no age limit. */
  async function confirmRefusedYear(birthYear: number) {
    const isConfirmed = await dialogs.confirm({
      title: t('age.confirmTitle', { birthYear: String(birthYear) }),
      message: t('age.confirmMessage'),
      confirmLabel: t('common:actions.confirm'),
      cancelLabel: t('age.correct'),
    });
    if (isConfirmed) recordAgeRefusal(birthYear);
  }

  function submitBirth(nextBirth: Birth) {
    if (getAgeGroup(nextBirth, currentYear) === 'child') {
      void confirmRefusedYear(nextBirth.birthYear);
      return;
    }
    if (home?.input.position && !canUseGeolocation(nextBirth.birthYear, currentYear)) setHome(null);
    setBirth(nextBirth);
    showNextStep();
  }

  function submitHome(nextHome: HomeChoice) {
    setHome(nextHome);
    showNextStep();
  }

  if (isRefused) {
    return (
      <Screen>
        <EmptyState
          illustration="safety"
          title={t('refused.title')}
          message={t('refused.message')}
        />
      </Screen>
    );
  }
  if (stepIndex === 0) return <WelcomeStep onNext={showNextStep} onSkip={() => openSignIn(null)} />;
  if (stepIndex === 1 || !birth) {
    return <AgeStep initialBirth={birth} onNext={submitBirth} onBack={showPreviousStep} />;
  }
  if (stepIndex === 2 || !home) {
    return (
      <LocationStep
        canUseGeolocation={canUseGeolocation(birth.birthYear, currentYear)}
        initialHome={home}
        onNext={submitHome}
        onBack={showPreviousStep}
      />
    );
  }
  return (
    <NotificationsStep
      isMinor={getAgeGroup(birth, currentYear) === 'minor'}
      onNext={() => openSignIn({ ...birth, home: home.input })}
      onBack={showPreviousStep}
    />
  );
}
