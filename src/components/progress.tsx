import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, radii, spacing, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

import { Text } from './text';

interface ProgressProps {
  accessibilityLabel: string;
  value: number;
  max: number;
  tone?: Tone;
}

const RING_STROKE_WIDTH = 5;
const LARGE_RING_SIZE = 80;

/** Rounds down, so that 100 means complete. */
function computePercent({ value, max }: ProgressProps): number {
  return max > 0 ? Math.min(Math.floor((value * 100) / max), 100) : 0;
}

function getAccessibilityProps(props: ProgressProps) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': props.accessibilityLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': computePercent(props),
  } as const;
}

export function ProgressBar(props: ProgressProps) {
  const backgroundColor = colors[props.tone ?? 'accent'];
  return (
    <View {...getAccessibilityProps(props)} style={styles.track}>
      <View style={[styles.fill, { width: `${computePercent(props)}%`, backgroundColor }]} />
    </View>
  );
}

export function ProgressRing({ size = 88, ...props }: ProgressProps & { size?: number }) {
  const { formatPercent } = useFormat();
  const percent = computePercent(props);
  const center = size / 2;
  const radius = center - RING_STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: RING_STROKE_WIDTH };
  return (
    <View {...getAccessibilityProps(props)} style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} fill="none" style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={colors[props.tone ?? 'accent']}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text variant={size >= LARGE_RING_SIZE ? 'price' : 'tabLabel'}>{formatPercent(percent)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
