import { useId } from 'react';
import { Defs, G, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors, opacities, radii, sizes, type Tone } from '@/constants/theme';

import { GLYPH_SIZE, GLYPHS, type GlyphName } from './glyphs';

export interface GlyphAppearance {
  glyph: GlyphName;
  tone: Tone;
}

interface GlyphTileProps extends GlyphAppearance {
  centerX: number;
  centerY: number;
  size: number;
}

/** A glyph on a tinted rounded square. Must be rendered inside an `Svg`. */
export function GlyphTile({ glyph, tone, centerX, centerY, size }: GlyphTileProps) {
  const gradientId = useId();
  const color = colors[tone];
  const side = size - sizes.border;
  const square = { x: -side / 2, y: -side / 2, width: side, height: side };
  const cornerRadius = size > GLYPH_SIZE ? radii.panel : (radii.control * size) / sizes.button;
  return (
    <G transform={`translate(${centerX} ${centerY})`}>
      <Defs>
        <RadialGradient id={gradientId} cx="30%" cy="15%" r="95%">
          <Stop offset={0} stopColor={color} stopOpacity={0.2} />
          <Stop offset={1} stopColor={color} stopOpacity={0.03} />
        </RadialGradient>
      </Defs>
      <Rect {...square} rx={cornerRadius} fill={colors.surface} />
      <Rect
        {...square}
        rx={cornerRadius}
        fill={`url(#${gradientId})`}
        stroke={color}
        strokeOpacity={opacities.panelBorder}
      />
      <G
        transform={`translate(${-size / 2} ${-size / 2}) scale(${size / GLYPH_SIZE})`}
        fill={color}
        fillOpacity={0.26}
        stroke={color}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {GLYPHS[glyph]}
      </G>
    </G>
  );
}
