import { useTranslation } from 'react-i18next';

import { Banner } from '../banner';

import type { HomeChoice } from './home-picker';

/** Belongs in the footer, so that the choice is visible beside the button that confirms it. */
export function HomeSummary({ choice }: { choice: HomeChoice | null }) {
  const { t } = useTranslation('onboarding');
  if (!choice) return null;
  return <Banner tone="success" icon="location" title={choice.name} message={t('home.blurred')} />;
}
