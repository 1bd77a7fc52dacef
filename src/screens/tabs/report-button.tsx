import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { applyOpacity, colors, opacities, radii, spacing } from '@/constants/theme';

const DISC_SIZE = 62;
const RING_WIDTH = 5;

export function ReportButton() {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={t('tabs.report')}
      accessibilityHint={t('tabs.reportLabel')}
      onPress={() => router.navigate('/report')}
      style={styles.button}
    >
      <View style={styles.ring}>
        <View style={styles.disc}>
          <Icon name="add" size="xl" color="background" />
        </View>
      </View>
      <Text variant="tabLabel" color="accent" numberOfLines={1}>
        {t('tabs.report')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', marginTop: -spacing.xl },
  ring: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    padding: RING_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    boxShadow: `0 0 18px ${applyOpacity('accent', opacities.panelBorder)}`,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
