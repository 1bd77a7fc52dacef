import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Sparkle } from '@/components/artwork/glyphs';
import { RINGS } from '@/components/artwork/illustration';
import { colors } from '@/constants/theme';

const WIDTH = 280;
const HEIGHT = 112;
const VIEW_BOX = `${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`;

/** Centred behind the large avatar. The rings fade out before they reach the name below it. */
export function AvatarRings() {
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT} viewBox={VIEW_BOX} style={styles.rings}>
      <Defs>
        <LinearGradient
          id="avatar-rings"
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={-HEIGHT / 2}
          x2={0}
          y2={HEIGHT / 2}
        >
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0} />
          <Stop offset={0.5} stopColor={colors.accent} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {RINGS.map(({ radius, opacity }) => (
        <Circle key={radius} r={radius} fill="none" stroke="url(#avatar-rings)" opacity={opacity} />
      ))}
      <Sparkle x={100} y={-20} radius={8} />
      <Sparkle x={-68} y={17} radius={6} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  rings: { pointerEvents: 'none', position: 'absolute' },
});
