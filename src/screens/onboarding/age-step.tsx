import { useForm, useStore } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';

import { HeroIllustration } from '@/components/artwork/hero-illustration';
import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip-group';
import { FieldError } from '@/components/field-error';
import { Panel } from '@/components/panel';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { transitions } from '@/constants/motion';
import { getCurrentYear, isThresholdYear, parseBirthYear, type Birth } from '@/lib/age';

import { StepLayout } from './step-layout';

interface AgeStepProps {
  initialBirth: Birth | null;
  onNext: (birth: Birth) => void;
  onBack: () => void;
}

type BirthdayAnswer = 'yes' | 'no' | null;

function needsBirthdayAnswer(birthYearText: string): boolean {
  return isThresholdYear(Number(birthYearText), getCurrentYear());
}

function getBirthdayAnswer(birth: Birth | null): BirthdayAnswer {
  if (!birth || !needsBirthdayAnswer(String(birth.birthYear))) return null;
  return birth.birthdayPassed ? 'yes' : 'no';
}

export function AgeStep({ initialBirth, onNext, onBack }: AgeStepProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const form = useForm({
    defaultValues: {
      birthYear: initialBirth ? String(initialBirth.birthYear) : '',
      birthdayAnswer: getBirthdayAnswer(initialBirth),
    },
    onSubmit: ({ value }) =>
      onNext({
        birthYear: Number(value.birthYear),
        birthdayPassed: needsBirthdayAnswer(value.birthYear) && value.birthdayAnswer === 'yes',
      }),
  });
  const asksBirthday = useStore(form.store, ({ values }) => needsBirthdayAnswer(values.birthYear));
  const scrollRef = useRef<ScrollView>(null);
  const submitForm = () => void form.handleSubmit();

  return (
    <StepLayout
      step="age"
      message={t('age.message')}
      onBack={onBack}
      scrollRef={scrollRef}
      illustration={<HeroIllustration name="safety" reservedHeight={560} />}
      footer={<Button label={t('common:actions.continue')} onPress={submitForm} />}
    >
      <form.Field
        name="birthYear"
        validators={{
          onSubmit: ({ value }) =>
            parseBirthYear(value, getCurrentYear()) === null ? t('age.invalid') : undefined,
        }}
      >
        {(field) => (
          <TextField
            label={t('age.label')}
            placeholder={t('age.placeholder')}
            hint={t('age.hint')}
            inputMode="numeric"
            autoComplete="birthdate-year"
            returnKeyType="done"
            maxLength={4}
            value={field.state.value}
            onChangeText={(text) => {
              field.handleChange(text);
              // The keyboard would cover the question that appears under this field.
              if (needsBirthdayAnswer(text)) Keyboard.dismiss();
            }}
            onSubmitEditing={submitForm}
            error={field.state.meta.errors[0]}
          />
        )}
      </form.Field>
      {asksBirthday && (
        <form.Field
          name="birthdayAnswer"
          validators={{ onSubmit: ({ value }) => (value ? undefined : t('age.birthdayRequired')) }}
        >
          {(field) => (
            <Animated.View
              entering={transitions.fadeIn}
              onLayout={() => scrollRef.current?.scrollToEnd()}
            >
              <Panel tone="accent">
                <Text variant="rowTitle">{t('age.birthdayQuestion')}</Text>
                <ChipGroup<BirthdayAnswer>
                  accessibilityLabel={t('age.birthdayQuestion')}
                  options={[
                    { value: 'yes', label: t('age.birthdayPassed') },
                    { value: 'no', label: t('age.birthdayAhead') },
                  ]}
                  value={field.state.value}
                  onChange={(answer: BirthdayAnswer) => field.handleChange(answer)}
                />
                <FieldError message={field.state.meta.errors[0]} />
              </Panel>
            </Animated.View>
          )}
        </form.Field>
      )}
    </StepLayout>
  );
}
