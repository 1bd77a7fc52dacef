import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, opacities, radii, spacing } from '@/constants/theme';

import { Panel } from './panel';
import { Row } from './row';

const PULSE_DURATION_MS = 900;
const CARD_ASPECT_RATIO = 63 / 88;

const createIndexes = (count: number) => Array.from({ length: count }, (_, index) => index);

/** Announces loading and pulses its `SkeletonBlock`s. Reanimated honours reduced motion. */
function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(opacities.selectedBorder, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('states.loading')}
      style={[styles.skeleton, pulse]}
    >
      {children}
    </Animated.View>
  );
}

function SkeletonBlock(
  shape: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>,
) {
  return <View style={[styles.block, shape]} />;
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {createIndexes(rowCount).map((index) => (
        <Panel key={index}>
          <Row gap="sm">
            <SkeletonBlock width={56} height={56} borderRadius={radii.control} />
            <View style={styles.column}>
              <SkeletonBlock width="60%" height={spacing.md} />
              <SkeletonBlock width="85%" height={spacing.sm} />
              <SkeletonBlock width="40%" height={spacing.sm} />
            </View>
          </Row>
        </Panel>
      ))}
    </Skeleton>
  );
}

export function CardSkeleton({ imageWidth }: { imageWidth: number }) {
  return (
    <Skeleton>
      <View style={styles.centered}>
        <SkeletonBlock
          width={imageWidth}
          aspectRatio={CARD_ASPECT_RATIO}
          borderRadius={radii.control}
        />
        <SkeletonBlock width="40%" height={spacing.xl} />
        <SkeletonBlock width="50%" height={spacing.sm} />
      </View>
      <Panel>
        <SkeletonBlock width="40%" height={spacing.sm} />
        <SkeletonBlock width="30%" height={spacing.xxl} />
        <SkeletonBlock width="85%" height={spacing.sm} />
      </Panel>
    </Skeleton>
  );
}

export function CardGridSkeleton({ rowCount = 2 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {createIndexes(rowCount).map((rowIndex) => (
        <Row key={rowIndex} gap="panelGap">
          {createIndexes(3).map((columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              <SkeletonBlock aspectRatio={CARD_ASPECT_RATIO} />
              <SkeletonBlock width="70%" height={spacing.sm} />
            </View>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.panelGap },
  block: { borderRadius: radii.thumbnail, backgroundColor: colors.surfaceRaised },
  centered: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
});
