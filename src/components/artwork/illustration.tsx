import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { GlyphTile, type GlyphAppearance } from './glyph-tile';
import { Sparkle } from './glyphs';

interface Composition {
  center: GlyphAppearance;
  satellites?: readonly [GlyphAppearance, GlyphAppearance];
}

const PRODUCT_SATELLITES = [
  { glyph: 'booster', tone: 'violet' },
  { glyph: 'display', tone: 'blue' },
] as const;

const CARD_SATELLITES = [
  { glyph: 'card', tone: 'violet' },
  { glyph: 'card', tone: 'blue' },
] as const;

const COMPOSITIONS = {
  restocks: { center: { glyph: 'etb', tone: 'accent' }, satellites: PRODUCT_SATELLITES },
  inbox: { center: { glyph: 'bell', tone: 'accent' }, satellites: PRODUCT_SATELLITES },
  location: { center: { glyph: 'pin', tone: 'accent' }, satellites: PRODUCT_SATELLITES },
  binder: { center: { glyph: 'binder', tone: 'accent' }, satellites: CARD_SATELLITES },
  trades: { center: { glyph: 'swap', tone: 'accent' }, satellites: CARD_SATELLITES },
  scan: { center: { glyph: 'viewfinder', tone: 'accent' }, satellites: CARD_SATELLITES },
  import: { center: { glyph: 'document', tone: 'accent' }, satellites: CARD_SATELLITES },
  safety: { center: { glyph: 'shield', tone: 'accent' } },
  search: { center: { glyph: 'magnifier', tone: 'accent' } },
  done: { center: { glyph: 'check', tone: 'success' } },
  offline: { center: { glyph: 'cloud', tone: 'warning' } },
  error: { center: { glyph: 'warning', tone: 'danger' } },
} satisfies Record<string, Composition>;

export type IllustrationName = keyof typeof COMPOSITIONS;

const VIEW_WIDTH = 290;
const VIEW_HEIGHT = 272;
const VIEW_BOX = `${-VIEW_WIDTH / 2} ${-VIEW_HEIGHT / 2} ${VIEW_WIDTH} ${VIEW_HEIGHT}`;

export const RINGS = [
  { radius: 70, opacity: 0.6 },
  { radius: 102, opacity: 0.38 },
  { radius: 134, opacity: 0.2 },
];

/** A decorative composition: one tile inside concentric rings, with two tiles or sparkles on them. */
export function Illustration({ name, height }: { name: IllustrationName; height: number }) {
  const { center, satellites }: Composition = COMPOSITIONS[name];
  return (
    <Svg aria-hidden width={(height * VIEW_WIDTH) / VIEW_HEIGHT} height={height} viewBox={VIEW_BOX}>
      {RINGS.map(({ radius, opacity }) => (
        <Circle
          key={radius}
          r={radius}
          fill="none"
          stroke={colors[center.tone]}
          opacity={opacity}
        />
      ))}
      <GlyphTile {...center} centerX={0} centerY={0} size={98} />
      {satellites ? (
        <>
          <GlyphTile {...satellites[0]} centerX={-112} centerY={-66} size={56} />
          <GlyphTile {...satellites[1]} centerX={110} centerY={62} size={56} />
        </>
      ) : (
        <Sparkle x={78} y={-66} radius={10} />
      )}
      <Sparkle x={-72} y={72} radius={7} />
    </Svg>
  );
}
