import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';

const GLOWS = [
  { color: colors.glow, opacity: 0.19, cx: '85%', r: '100%' },
  { color: colors.accent, opacity: 0.1, cx: '0%', r: '70%' },
];

export function PageGlow() {
  const id = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          {GLOWS.map(({ color, opacity, cx, r }, index) => (
            <RadialGradient key={color} id={`${id}${index}`} cx={cx} cy="0%" r={r}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ color }, index) => (
          <Rect key={color} width="100%" height="100%" fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 280, pointerEvents: 'none' },
});
