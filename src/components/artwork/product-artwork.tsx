import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { Tone } from '@/constants/theme';

import { GlyphTile } from './glyph-tile';

export const PRODUCT_TONES = {
  etb: 'violet',
  display: 'blue',
  booster: 'warning',
  box: 'success',
  other: 'accent',
} as const satisfies Record<string, Tone>;

interface ProductArtworkProps {
  type: keyof typeof PRODUCT_TONES;
  size?: number;
}

export function ProductArtwork({ type, size = 56 }: ProductArtworkProps) {
  return (
    <Svg aria-hidden width={size} height={size} style={styles.artwork}>
      <GlyphTile
        glyph={type}
        tone={PRODUCT_TONES[type]}
        centerX={size / 2}
        centerY={size / 2}
        size={size}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  artwork: { flexShrink: 0 },
});
