import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';

import { Row } from './row';
import { Text } from './text';

interface SliderProps {
  accessibilityLabel: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Formats the two bounds under the track and the announced value. */
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  /** Called once, when the thumb is released. */
  onCommit?: (value: number) => void;
}

export function Slider({
  accessibilityLabel,
  value,
  min,
  max,
  step = 1,
  formatValue,
  onChange,
  onCommit,
}: SliderProps) {
  return (
    <View>
      <NativeSlider
        aria-label={accessibilityLabel}
        aria-valuetext={formatValue(value)}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onCommit}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Row aria-hidden justify="space-between">
        <Text variant="caption">{formatValue(min)}</Text>
        <Text variant="caption">{formatValue(max)}</Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
