import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, colors, opacities, radii, sizes, spacing } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { hideToast, useToastStore } from '@/stores/toast-store';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 8_000;
// Clears the tab bar with its raised button, and a pinned footer.
const BOTTOM_OFFSET = 88;

const ICONS = { success: 'checkmark-circle', warning: 'time', danger: 'alert-circle' } as const;

/** Displays the toast of `showToast`. Mounted once, above the navigator and the sheets. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.action !== undefined || toast.tone === 'danger';
    const timeout = setTimeout(hideToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'success', action } = toast;
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  const borderColor = applyOpacity(tone, opacities.selectedBorder);
  return (
    <Animated.View entering={FadeIn} style={[styles.host, { bottom }]}>
      <View role="status" style={[styles.toast, { borderColor }, !action && styles.passive]}>
        <Icon name={ICONS[tone]} color={tone} />
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.panelGap,
    paddingHorizontal: spacing.panelPadding,
    borderRadius: radii.panel,
    borderWidth: sizes.border,
    backgroundColor: colors.surfaceRaised,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.panelPadding },
});
