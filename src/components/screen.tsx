import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { useToastClearance } from '@/hooks/use-toast-clearance';

import { PageGlow } from './artwork/page-glow';
import { RefreshControl } from './refresh-control';

/** True above the tab bar, which already covers the bottom safe area. */
export const IsInTabsContext = createContext(false);

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the content: a header, and any controls that must not scroll. */
  header?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list or a map, which scrolls by itself. */
  scroll?: boolean;
  /** False removes the page gutters around the content. */
  padded?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  header,
  footer,
  scroll = true,
  padded = true,
  onRefresh,
  scrollRef,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(IsInTabsContext);
  const footerLayout = useToastClearance(Boolean(footer));
  const bottomInset = isInTabs ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const contentStyle = [styles.content, padded && styles.gutters];
  const scrollEndPadding = footer ? spacing.sm : contentInset + spacing.xxl;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, so that inset must not be added twice.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}
    >
      <PageGlow />
      {header ? <View style={[styles.header, styles.gutters]}>{header}</View> : null}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          refreshControl={onRefresh && <RefreshControl onRefresh={onRefresh} />}
          contentContainerStyle={[contentStyle, { paddingBottom: scrollEndPadding }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[contentStyle, styles.fixedContent, { paddingBottom: contentInset }]}>
          {children}
        </View>
      )}
      {footer ? (
        <View
          onLayout={footerLayout.onLayout}
          style={[styles.footer, styles.gutters, { marginBottom: bottomInset }]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  gutters: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.panelGap, paddingBottom: spacing.panelGap },
  content: { flexGrow: 1, gap: spacing.panelGap },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.xs, paddingTop: spacing.panelGap, paddingBottom: spacing.sm },
});
