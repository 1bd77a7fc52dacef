import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { ScanMode } from '@/api';
import { colors, opacities } from '@/constants/theme';

const CARD_WIDTH = 63;
const CARD_HEIGHT = 88;
const POCKET_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => `translate(${column * (CARD_WIDTH + 7)} ${row * (CARD_HEIGHT + 7)})`),
);
const SINGLE_CARD_SCALE = 3.1;
const CORNER_PATH = 'M-120 -121V-141A16 16 0 0 1 -104 -157H-84';
const CORNER_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)', 'scale(1 -1)', 'scale(-1 -1)'];

function CardSketch({ transform, strokeWidth }: { transform: string; strokeWidth: number }) {
  return (
    <G transform={transform} stroke={colors.accent} strokeWidth={strokeWidth} fill="none">
      <Rect
        x={-CARD_WIDTH / 2}
        y={-CARD_HEIGHT / 2}
        width={CARD_WIDTH}
        height={CARD_HEIGHT}
        rx={4}
        fill={colors.surfaceRaised}
        strokeOpacity={opacities.selectedBorder}
      />
      <G strokeOpacity={opacities.disabled} strokeLinecap="round" strokeLinejoin="round">
        <Rect
          x={-25}
          y={-32}
          width={50}
          height={36}
          rx={2}
          fill={colors.accent}
          fillOpacity={opacities.fill}
        />
        <Circle cx={13} cy={-22} r={3.5} />
        <Path d="M-25 -1L-11 -17L0 -6L7 -12L25 1M-25 -37.5H-2M-25 14H25M-25 21H12" />
      </G>
      <Path d="M-25 37H-11" strokeLinecap="round" strokeWidth={strokeWidth * 2} />
    </G>
  );
}

/** Shows how to fill the frame, before the system camera opens. */
export function FramingGuide({ mode }: { mode: ScanMode }) {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="-124 -161 248 322" style={StyleSheet.absoluteFill}>
        {mode === 'page' ? (
          POCKET_OFFSETS.map((offset) => (
            <CardSketch key={offset} transform={offset} strokeWidth={1} />
          ))
        ) : (
          <CardSketch
            transform={`scale(${SINGLE_CARD_SCALE})`}
            strokeWidth={1.3 / SINGLE_CARD_SCALE}
          />
        )}
        {CORNER_TRANSFORMS.map((transform) => (
          <Path
            key={transform}
            d={CORNER_PATH}
            transform={transform}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 130, maxHeight: 380 },
});
