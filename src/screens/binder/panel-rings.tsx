import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, opacities } from '@/constants/theme';

const RING_RADII = [104, 144];

/** The background of a `Panel` that hides its overflow and has no horizontal padding. */
export function PanelRings() {
  return (
    <Svg aria-hidden width="100%" height="100%" fill="none" style={StyleSheet.absoluteFill}>
      {RING_RADII.map((radius) => (
        <Circle
          key={radius}
          cx="50%"
          cy="50%"
          r={radius}
          stroke={colors.accent}
          strokeOpacity={opacities.fill}
        />
      ))}
    </Svg>
  );
}
