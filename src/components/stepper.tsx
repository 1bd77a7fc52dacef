import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

interface StepperProps {
  accessibilityLabel: string;
  value: number;
  min?: number;
  max?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  accessibilityLabel: label,
  value,
  min = 0,
  max = Infinity,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={label} gap="xxs">
      <IconButton
        icon="remove"
        accessibilityLabel={t('actions.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="price" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        accessibilityLabel={t('actions.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: spacing.xxl },
});
