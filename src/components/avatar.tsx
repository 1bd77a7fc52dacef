import { StyleSheet, View } from 'react-native';

import { applyOpacity, opacities, radii, sizes, type Tone } from '@/constants/theme';

import { Text } from './text';

const TONES = ['violet', 'blue', 'success', 'warning'] as const;
const LARGE_SIZE = 88;

/** Returns the same tone for the same `name` on every screen and device. */
function selectTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'violet';
}

/** A collector's initial. The `large` form, in a gold ring, is for the user's own profile. */
export function Avatar({ name, large = false }: { name: string; large?: boolean }) {
  const tone = large ? 'accent' : selectTone(name);
  const size = large ? LARGE_SIZE : sizes.touchTarget;
  const appearance = {
    width: size,
    height: size,
    backgroundColor: applyOpacity(tone, opacities.fill),
    borderColor: applyOpacity(tone, large ? 1 : opacities.badgeBorder),
  };
  return (
    <View aria-hidden style={[styles.avatar, appearance]}>
      <Text variant={large ? 'totalValue' : 'price'} color={tone} allowFontScaling={false}>
        {[...name.trim()][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
});
