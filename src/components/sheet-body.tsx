import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { useToastClearance } from '@/hooks/use-toast-clearance';

const SetFooterContext = createContext<((footer: ReactNode) => void) | null>(null);

export function useIsInSheet(): boolean {
  return useContext(SetFooterContext) !== null;
}

/** Pins `children` at the bottom of the enclosing `Sheet`, from any depth. One per sheet. */
export function SheetFooter({ children }: { children: ReactNode }) {
  const setFooter = useContext(SetFooterContext);
  if (!setFooter) throw new Error('SheetFooter must be rendered inside a Sheet.');
  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(null);
  }, [children, setFooter]);
  return null;
}

/** The scrolling content of a `Sheet`, and the footer that it declares. */
export function SheetBody({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const [footer, setFooter] = useState<ReactNode>(null);
  const footerLayout = useToastClearance(Boolean(footer));

  // The library sizes a sheet by its scrolling content, so the footer overlaps a padding there.
  const reservedHeight = insets.bottom + footerLayout.height;
  const placement = {
    // With the keyboard open it overlaps nothing, so that the focused field scrolls clear of it.
    marginTop: isKeyboardOpen ? 0 : -reservedHeight,
    // The library raises a sheet by the keyboard's height, which on Android excludes this inset.
    paddingBottom: isKeyboardOpen && Platform.OS === 'ios' ? 0 : insets.bottom,
  };

  return (
    <SetFooterContext value={setFooter}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" indicatorStyle="white">
        <View style={[styles.content, { paddingBottom: reservedHeight + spacing.md }]}>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View testID="sheet-footer" style={[styles.footerBackground, placement]}>
          <View onLayout={footerLayout.onLayout} style={styles.footer}>
            {footer}
          </View>
        </View>
      ) : null}
    </SetFooterContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.panelGap, paddingHorizontal: spacing.gutter },
  footerBackground: { backgroundColor: colors.surface },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
});
