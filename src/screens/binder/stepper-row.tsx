import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/row';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';

type StepperRowProps = Omit<ComponentProps<typeof Stepper>, 'accessibilityLabel'> & {
  label: string;
};

export function StepperRow({ label, ...stepperProps }: StepperRowProps) {
  return (
    <Row>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Stepper accessibilityLabel={label} {...stepperProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
