import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Row } from './row';
import { Text } from './text';

interface StepIndicatorProps {
  steps: readonly string[];
  /** `steps.length` shows every step as completed. */
  currentIndex: number;
}

function getStepIcon(index: number, currentIndex: number): IconName {
  if (index < currentIndex) return 'checkmark-circle';
  return index === currentIndex ? 'radio-button-on' : 'ellipse-outline';
}

export function StepIndicator({ steps, currentIndex }: StepIndicatorProps) {
  const { t } = useTranslation();
  const stepNumber = Math.min(currentIndex + 1, steps.length);
  const progress = t('stepProgress', { step: stepNumber, stepCount: steps.length });
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`${progress}, ${steps[stepNumber - 1]}`}
      gap="xxs"
      align="flex-start"
    >
      {steps.map((step, index) => {
        const color = index <= currentIndex ? 'accent' : 'textMuted';
        return (
          <View key={step} style={styles.step}>
            <Icon name={getStepIcon(index, currentIndex)} color={color} />
            <Text variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {step}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xxs },
});
