import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { PadKey } from '@/lib/price-entry';

const KEY_ROWS: PadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'erase'],
];

export function NumberPad({ onPressKey }: { onPressKey: (key: PadKey) => void }) {
  const { t } = useTranslation('stores');
  const spokenLabels: Partial<Record<PadKey, string>> = {
    '.': t('pad.separator'),
    erase: t('pad.erase'),
  };

  return (
    <View style={styles.pad}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]}>
          {keys.map((key) => (
            <Touchable
              key={key}
              accessibilityLabel={spokenLabels[key] ?? key}
              onPress={() => {
                void selectionAsync();
                onPressKey(key);
              }}
              style={styles.key}
            >
              {key === 'erase' ? (
                <Icon name="backspace-outline" size="lg" />
              ) : (
                <Text variant="sectionTitle">{key === '.' ? t('pad.separatorSymbol') : key}</Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: spacing.xs },
  key: {
    flex: 1,
    minHeight: sizes.button + spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
