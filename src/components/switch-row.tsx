import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/motion';
import { colors, radii, sizes } from '@/constants/theme';

import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB_TRAVEL = 18;

/** The whole row is the switch, so that its text is part of the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.borderInput,
    backgroundColor: colors.surfaceRaised,
  },
  checkedTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  checkedThumb: { backgroundColor: colors.background },
});
