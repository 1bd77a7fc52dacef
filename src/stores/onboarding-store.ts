import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '@/adapters/device-storage';
import type { HomeInput } from '@/api';
import { getCurrentYear, getRefusalEndYear, type Birth } from '@/lib/age';

export interface OnboardingAnswers extends Birth {
  home: HomeInput;
}

interface OnboardingState {
  /** Onboarding was finished or skipped, so a signed-out launch opens Sign-in. */
  isDismissed: boolean;
  /** Kept from the end of onboarding until sign-in, during which the user leaves for the code. */
  answers: OnboardingAnswers | null;
  refusalEndYear: number | null;
}

export const useOnboardingStore = create<OnboardingState>()(
  persist((): OnboardingState => ({ isDismissed: false, answers: null, refusalEndYear: null }), {
    name: 'onboarding',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

export function useIsRefusedForAge(): boolean {
  return useOnboardingStore(
    ({ refusalEndYear }) => refusalEndYear !== null && getCurrentYear() < refusalEndYear,
  );
}

export function dismissOnboarding(answers: OnboardingAnswers | null = null): void {
  useOnboardingStore.setState({ isDismissed: true, answers });
}

export function recordAgeRefusal(birthYear: number): void {
  const refusalEndYear = getRefusalEndYear(birthYear, getCurrentYear());
  useOnboardingStore.setState({ isDismissed: false, answers: null, refusalEndYear });
}
