import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { Text } from '@/components/text';
import { applyOpacity, colors, opacities, radii, spacing } from '@/constants/theme';

import { getEnclosingRegion } from './photo-region';
import type { ScanResult } from './scan-results';
import { getResultTone, useResultText } from './use-result-text';

const OUTLINE_WIDTH = 2;
const LABEL_OPACITY = 0.88;

interface ResultOutlinesProps {
  results: ScanResult[];
  size: { width: number; height: number };
  onPress: (result: ScanResult) => void;
}

/** Hidden from screen readers, because the list has the same results and actions. */
export function ResultOutlines({ results, size, onPress }: ResultOutlinesProps) {
  const { formatStatus, formatValue } = useResultText();
  const outlined = results.flatMap((result) =>
    result.outline ? [{ result, outline: result.outline }] : [],
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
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
            <View style={styles.label}>
              <Text variant="tabLabel" numberOfLines={1}>
                {formatValue(result)}
              </Text>
              <Text variant="tabLabel" numberOfLines={1} color={getResultTone(result)}>
                {formatStatus(result)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
  },
  pressed: { opacity: opacities.pressed },
  label: {
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.thumbnail,
    backgroundColor: applyOpacity('background', LABEL_OPACITY),
  },
});
