import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities, sizes } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a 44-point target and pressed feedback. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  const isDimmed = props.disabled && !props['aria-busy'];
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
