import { useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { HeroIllustration } from '@/components/artwork/hero-illustration';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { HomePicker, type HomeChoice } from '@/components/home/home-picker';
import { HomeSummary } from '@/components/home/home-summary';

import { StepLayout } from './step-layout';

interface LocationStepProps {
  canUseGeolocation: boolean;
  initialHome: HomeChoice | null;
  onNext: (home: HomeChoice) => void;
  onBack: () => void;
}

export function LocationStep({
  canUseGeolocation,
  initialHome,
  onNext,
  onBack,
}: LocationStepProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const form = useForm({
    defaultValues: { home: initialHome },
    onSubmit: ({ value }) => value.home && onNext(value.home),
  });
  const home = useStore(form.store, ({ values }) => values.home);
  const error = useStore(form.store, ({ fieldMeta }) => fieldMeta.home?.errors[0]);
  return (
    <StepLayout
      step="location"
      message={t(canUseGeolocation ? 'location.message' : 'location.postcodeOnlyMessage')}
      onBack={onBack}
      illustration={
        <HeroIllustration name="location" reservedHeight={canUseGeolocation ? 600 : 520} />
      }
      footer={
        <>
          <HomeSummary choice={home} />
          <FieldError message={error} />
          <Button label={t('common:actions.continue')} onPress={() => void form.handleSubmit()} />
        </>
      }
    >
      <form.Field
        name="home"
        validators={{ onSubmit: ({ value }) => (value ? undefined : t('location.required')) }}
      >
        {(field) => (
          <HomePicker
            canUseGeolocation={canUseGeolocation}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    </StepLayout>
  );
}
