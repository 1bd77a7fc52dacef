import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** The mark alone, for a row that is itself the control. */
export function CheckMark({ checked }: { checked: boolean }) {
  return checked ? (
    <Icon name="checkmark-circle" size="lg" color="accent" />
  ) : (
    <Icon name="ellipse-outline" size="lg" color="textMuted" />
  );
}

export function Checkbox({ label, hideLabel = false, checked, onChange, disabled }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.checkbox}
    >
      <CheckMark checked={checked} />
      {!hideLabel && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.panelGap,
  },
  label: { flex: 1 },
});
