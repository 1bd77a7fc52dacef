import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoreKind } from '@/api';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const PIN_SIZE = 36;
export const MAX_PIN_SIZE = sizes.touchTarget;
const HALO_SIZE = 52;
const HALO_OPACITY = 0.18;

const PIN_ICONS: Record<StoreKind, IconName> = {
  specialist: 'albums',
  supermarket: 'cart',
  toy: 'gift',
  online: 'globe',
};

interface StorePinProps {
  kind: StoreKind;
  hasRestock: boolean;
  isSelected: boolean;
}

/** A restocked store is filled and has a halo, so that colour is not the only sign. */
export const StorePin = memo(function StorePin({ kind, hasRestock, isSelected }: StorePinProps) {
  const restingColor = isSelected ? 'textPrimary' : 'textMuted';
  return (
    <View style={[styles.frame, hasRestock && styles.halo]}>
      <View style={[styles.disc, hasRestock && styles.restocked, isSelected && styles.selected]}>
        <Icon name={PIN_ICONS[kind]} size="sm" color={hasRestock ? 'background' : restingColor} />
      </View>
    </View>
  );
});

/** Restocked stores that are too close together for a pin each. */
export function RestockGroupPin({ count, isSelected }: { count: number; isSelected: boolean }) {
  return (
    <View style={[styles.frame, styles.halo]}>
      <View style={[styles.disc, styles.restocked, isSelected && styles.selected]}>
        <Text variant="button" color="background" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </View>
  );
}

interface ClusterPinProps {
  count: number;
  hasRestock: boolean;
}

export const ClusterPin = memo(function ClusterPin({ count, hasRestock }: ClusterPinProps) {
  const { formatInteger } = useFormat();
  return (
    <View style={styles.frame}>
      <View style={[styles.disc, styles.cluster]}>
        <Text variant="captionStrong" color="accent" allowFontScaling={false}>
          {formatInteger(count)}
        </Text>
        {hasRestock && <View style={styles.restockDot} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  halo: { backgroundColor: applyOpacity('success', HALO_OPACITY) },
  disc: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: applyOpacity('textMuted', opacities.pressed),
    backgroundColor: colors.surface,
  },
  restocked: { borderColor: colors.success, backgroundColor: colors.success },
  selected: {
    minWidth: MAX_PIN_SIZE,
    height: MAX_PIN_SIZE,
    borderWidth: 3 * sizes.border,
    borderColor: colors.textPrimary,
  },
  cluster: { paddingHorizontal: spacing.xxs, borderColor: colors.accent },
  restockDot: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xxs,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 2 * sizes.border,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
});
