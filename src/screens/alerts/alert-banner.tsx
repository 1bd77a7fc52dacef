import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Restock } from '@/api';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { transitions } from '@/constants/motion';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from '@/constants/theme';
import { describeAvailability, describeProducts } from '@/services/alerts/alert-text';
import { hideAlertBanner, useAlertBannerStore } from '@/stores/alert-banner-store';

import { AlertSummary, getAvailabilityTone } from './alert-summary';

const DISPLAY_DURATION_MS = 12_000;

function BannerCard({ restock }: { restock: Restock }) {
  const { t } = useTranslation(['alerts', 'common']);
  const status = describeAvailability(restock);
  const label = t('bannerLabel', {
    status,
    products: describeProducts(restock),
    store: restock.store.name,
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    const timer = setTimeout(hideAlertBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [label]);

  function openReport() {
    hideAlertBanner();
    router.push(`/restocks/${restock.id}`);
  }

  return (
    <View role="alert" style={styles.card}>
      <Touchable accessibilityLabel={label} onPress={openReport} style={styles.content}>
        <AlertSummary restock={restock} status={status} tone={getAvailabilityTone(restock)} />
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        accessibilityLabel={t('common:actions.close')}
        onPress={hideAlertBanner}
      />
    </View>
  );
}

/** Shows a new alert above whichever screen is open. */
export function AlertBanner() {
  const insets = useSafeAreaInsets();
  const restock = useAlertBannerStore((state) => state.restock);

  // The next account on this device must not see this one's banner.
  useEffect(() => hideAlertBanner, []);

  if (!restock) return null;
  return (
    <Animated.View
      key={restock.id}
      entering={transitions.dropIn}
      exiting={transitions.fadeOut}
      style={[styles.host, { top: insets.top + spacing.xs }]}
    >
      <BannerCard restock={restock} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.panel,
    borderWidth: sizes.border,
    borderColor: applyOpacity('accent', opacities.selectedBorder),
    backgroundColor: colors.surfaceRaised,
  },
  content: { flex: 1, flexDirection: 'row', padding: spacing.sm, paddingRight: 0 },
});
