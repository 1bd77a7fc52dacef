import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { applyOpacity, colors, opacities, radii, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const PILL_HEIGHT = 38;
export const CHIP_GAP = sizes.touchTarget - PILL_HEIGHT;

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** A selected `checkbox` chip shows a check mark. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'button',
  accessibilityLabel = label,
  disabled,
}: ChipProps) {
  const color = selected ? 'accent' : 'textSecondary';
  const iconName = role === 'checkbox' && selected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        {iconName && <Icon name={iconName} size="sm" color={color} />}
        <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls through the page gutters to the screen edges. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: {
    borderColor: applyOpacity('accent', opacities.selectedBorder),
    backgroundColor: applyOpacity('accent', opacities.fill),
  },
  label: { flexShrink: 1 },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -CHIP_GAP / 2,
  },
  scrollerContent: { gap: CHIP_GAP, paddingHorizontal: spacing.gutter },
});
