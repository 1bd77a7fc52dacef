import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import { Button } from '@/components/button';
import { StackHeader } from '@/components/header';
import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { mapColors } from '@/constants/map-colors';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { getBoundsWidthKm } from '@/lib/distance';
import type { Bounds, Position } from '@/lib/geo';

// In a wider view, the pin cannot tell one street from the next.
const MAX_PRECISE_WIDTH_KM = 1.5;

const STATIC_MAP_PROPS = {
  markers: [],
  circles: [],
  describeCluster: () => null,
  onMarkerPress: () => {},
  onBackgroundPress: () => {},
};

interface PositionPickerProps {
  overline: string;
  initialBounds: Bounds;
  onConfirm: (position: Position) => void;
  onClose: () => void;
}

/** The user moves the map under a fixed pin. It never reads the position of the device. */
export function PositionPicker({ overline, initialBounds, ...props }: PositionPickerProps) {
  const { t } = useTranslation('corrections');
  const { map } = useAdapters();
  const [bounds, setBounds] = useState(initialBounds);
  const { south, west, north, east } = bounds;
  const isPrecise = getBoundsWidthKm(bounds) <= MAX_PRECISE_WIDTH_KM;

  const footer = (
    <>
      <Text color="textSecondary" align="center" aria-live="polite">
        {t(isPrecise ? 'position.moveHint' : 'position.zoomHint')}
      </Text>
      <Button
        label={t('position.confirm')}
        disabled={!isPrecise}
        onPress={() => props.onConfirm({ lat: (south + north) / 2, lng: (west + east) / 2 })}
      />
    </>
  );
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <Screen
        scroll={false}
        padded={false}
        header={
          <StackHeader overline={overline} title={t('position.title')} onBack={props.onClose} />
        }
        footer={footer}
      >
        <View style={styles.map}>
          <map.View
            accessibilityLabel={t('position.title')}
            initialBounds={initialBounds}
            onBoundsChange={setBounds}
            {...STATIC_MAP_PROPS}
          />
          <View aria-hidden style={styles.pin}>
            <View style={styles.disc}>
              <Icon name="storefront" color="background" />
            </View>
            <View style={styles.stem} />
          </View>
        </View>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: sizes.border,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: mapColors.land,
  },
  // The tip of the stem is at the centre of the map.
  pin: {
    pointerEvents: 'none',
    position: 'absolute',
    bottom: '50%',
    alignSelf: 'center',
    alignItems: 'center',
  },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  stem: { width: 2 * sizes.border, height: spacing.md, backgroundColor: colors.accent },
});
