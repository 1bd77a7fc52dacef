import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import type { Option } from './chip-group';
import { CountBadge } from './count-badge';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly (Option<Value> & { unreadCount?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

const NARROW_SCREEN_WIDTH = 360;

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { t } = useTranslation();
  const textVariant = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 'captionStrong' : 'chip';
  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.control}>
      {options.map((option) => {
        const { label, unreadCount: count = 0 } = option;
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            accessibilityLabel={count > 0 ? t('unreadLabel', { label, count }) : label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {option.icon && <Icon name={option.icon} size="sm" color={color} />}
              <Text variant={textVariant} color={color} align="center" style={styles.label}>
                {label}
              </Text>
              <CountBadge count={count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    // With large text, a segment moves to a second line instead of breaking a word.
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xxs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control - spacing.xxs,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
  label: { flexShrink: 1 },
});
