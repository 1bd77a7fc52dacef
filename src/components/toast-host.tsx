import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { transitions } from '@/constants/motion';
import { applyOpacity, colors, opacities, spacing } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { hideToast, useToastStore } from '@/stores/toast-store';

import { Notice } from './notice';
import { Text } from './text';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 8_000;
// With its raised button.
const TAB_BAR_HEIGHT = 80;

const ICONS = { success: 'checkmark-circle', warning: 'time', danger: 'alert-circle' } as const;

/** Displays the toast of `showToast`. Mounted once, above the navigator and the sheets. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const toast = useToastStore((state) => state.toast);
  const clearance = useToastStore(({ footers }) =>
    Math.max(TAB_BAR_HEIGHT, ...footers.map(({ height }) => height)),
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.action !== undefined || toast.tone === 'danger';
    const timeout = setTimeout(hideToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'success', action } = toast;
  const bottom = Math.max(insets.bottom, keyboardHeight) + clearance + spacing.xs;
  const borderColor = applyOpacity(tone, opacities.selectedBorder);
  const closingAction = action && {
    label: action.label,
    onPress() {
      hideToast();
      action.onPress();
    },
  };
  return (
    <Animated.View testID="toast" entering={transitions.fadeIn} style={[styles.host, { bottom }]}>
      <Notice
        role="status"
        icon={ICONS[tone]}
        tone={tone}
        action={closingAction}
        style={[styles.toast, { borderColor }, !action && styles.passive]}
      >
        <Text>{message}</Text>
      </Notice>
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
  toast: { backgroundColor: colors.surfaceRaised },
  passive: { pointerEvents: 'none' },
});
