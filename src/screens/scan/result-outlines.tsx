import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';

import { Icon, type IconName } from '@/components/icon';
import { transitions } from '@/constants/motion';
import { colors, opacities, radii } from '@/constants/theme';

import { getEnclosingRegion } from './photo-region';
import type { ScanResult } from './scan-results';
import { getResultTone } from './use-result-text';

const OUTLINE_WIDTH = 2;

function getMarkIcon({ status, isSelected }: ScanResult): IconName {
  if (status === 'check') return 'help-circle';
  return isSelected ? 'checkmark-circle' : 'ellipse-outline';
}

interface ResultOutlinesProps {
  results: ScanResult[];
  size: { width: number; height: number };
  onPress: (result: ScanResult) => void;
}

/** Hidden from screen readers, because the list has the same results and actions. */
export function ResultOutlines({ results, size, onPress }: ResultOutlinesProps) {
  const outlined = results.flatMap((result) =>
    result.outline ? [{ result, outline: result.outline }] : [],
  );

  return (
    <Animated.View aria-hidden entering={transitions.fadeIn} style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        {outlined.map(({ result, outline }) => (
          <Polygon
            key={result.key}
            points={outline.map(({ x, y }) => `${x * size.width},${y * size.height}`).join(' ')}
            fill={colors.background}
            fillOpacity={result.isSelected ? 0 : opacities.disabled}
            stroke={colors[getResultTone(result)]}
            strokeWidth={OUTLINE_WIDTH}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {outlined.map(({ result, outline }) => {
        const region = getEnclosingRegion(outline);
        const frame = {
          left: region.left * size.width,
          top: region.top * size.height,
          width: region.width * size.width,
          height: region.height * size.height,
        };
        return (
          <Pressable
            key={result.key}
            focusable={false}
            onPress={() => onPress(result)}
            style={({ pressed }) => [styles.target, frame, pressed && styles.pressed]}
          >
            <Animated.View entering={transitions.zoomIn} style={styles.mark}>
              <Icon name={getMarkIcon(result)} size="sm" color={getResultTone(result)} />
            </Animated.View>
          </Pressable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'flex-end' },
  pressed: { opacity: opacities.pressed },
  mark: { borderRadius: radii.pill, backgroundColor: colors.background },
});
