import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import { HeroIllustration } from '@/components/artwork/hero-illustration';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';

import { BenefitRow } from './benefit-row';
import { StepLayout } from './step-layout';

interface NotificationsStepProps {
  isMinor: boolean;
  onNext: () => void;
  onBack: () => void;
}

export function NotificationsStep({ isMinor, onNext, onBack }: NotificationsStepProps) {
  const { t } = useTranslation('onboarding');
  const { notifications } = useAdapters();
  return (
    <StepLayout
      step="notifications"
      onBack={onBack}
      illustration={<HeroIllustration name="inbox" reservedHeight={isMinor ? 580 : 490} />}
      footer={
        <>
          <Button
            label={t('notifications.allow')}
            onPress={() => void notifications.requestPermission().finally(onNext)}
          />
          <Button variant="text" label={t('notifications.later')} onPress={onNext} />
        </>
      }
    >
      <BenefitRow icon="storefront-outline" text={t('notifications.nearby')} />
      <BenefitRow icon="globe-outline" text={t('notifications.online')} />
      <BenefitRow icon="moon-outline" text={t('notifications.control')} />
      {isMinor && (
        <Banner
          tone="blue"
          icon="information-circle-outline"
          title={t('minor.title')}
          message={t('minor.message')}
        />
      )}
    </StepLayout>
  );
}
