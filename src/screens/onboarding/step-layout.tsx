import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { LanguageButton } from '@/components/language-button';
import { PageIntro } from '@/components/page-intro';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { colors, radii } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';

const STEPS = ['welcome', 'age', 'location', 'notifications'] as const;

interface StepLayoutProps {
  step: (typeof STEPS)[number];
  illustration: ReactNode;
  message?: string;
  children: ReactNode;
  footer: ReactNode;
  onBack?: () => void;
  scrollRef?: Ref<ScrollView>;
}

export function StepLayout({
  step,
  illustration,
  message,
  children,
  footer,
  onBack,
  scrollRef,
}: StepLayoutProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const stepIndex = STEPS.indexOf(step);
  useAndroidBack(onBack !== undefined, () => onBack?.());

  const header = (
    <Row gap="sm">
      {onBack && (
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('common:actions.back')}
          onPress={onBack}
        />
      )}
      <Row
        accessible
        role="progressbar"
        aria-label={t('common:stepProgress', { step: stepIndex + 1, stepCount: STEPS.length })}
        gap="xxs"
        style={styles.progress}
      >
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      {!onBack && <LanguageButton />}
    </Row>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {illustration}
      <PageIntro overline={t(`${step}.overline`)} title={t(`${step}.title`)} message={message} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
  segment: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
});
