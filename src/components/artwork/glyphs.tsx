import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** Glyphs are drawn in a square of this many units and inherit their stroke and fill. */
export const GLYPH_SIZE = 56;

export function Sparkle({ x, y, radius }: { x: number; y: number; radius: number }) {
  return (
    <Path
      d="M0-1Q.14-.14 1 0Q.14.14 0 1Q-.14.14-1 0Q-.14-.14 0-1Z"
      transform={`translate(${x} ${y}) scale(${radius})`}
      fill={colors.textPrimary}
      fillOpacity={1}
      stroke="none"
    />
  );
}

export const GLYPHS = {
  etb: (
    <>
      <Path d="M9.5 20.5H38.5V43H9.5Z" />
      <Path d="M9.5 20.5 17 14.5H46.5L38.5 20.5Z" fillOpacity={0.45} />
      <Path d="M38.5 20.5 46.5 14.5V37L38.5 43Z" fillOpacity={0.12} />
      <Sparkle x={24} y={31.5} radius={7} />
    </>
  ),
  display: (
    <>
      <Path d="M13.5 29V15.5Q28 6 42.5 15.5V29Z" fillOpacity={0.12} />
      <Path d="M16.5 23.5H39.5V29H16.5ZM24 23.5V29M32 23.5V29" fillOpacity={0.45} />
      <Path d="M10.5 29H45.5V45H10.5Z" />
      <Sparkle x={28} y={37} radius={5.5} />
    </>
  ),
  booster: (
    <G transform="rotate(8 28 28)">
      <Path d="M17 9.5H39L37.5 14.5V41.5L39 46.5H17L18.5 41.5V14.5Z" />
      <Path d="M18.5 14.5H37.5M18.5 41.5H37.5" />
      <Sparkle x={28} y={28} radius={6.5} />
    </G>
  ),
  box: (
    <>
      <Path d="M10.5 12.5H45.5V44H10.5Z" fillOpacity={0.16} />
      <Path d="M15 18.5H29V38H15Z" fillOpacity={0.4} />
      <Path d="M33.5 20.5H40.5V36H33.5Z" fillOpacity={0.1} />
      <Sparkle x={22} y={28.25} radius={5} />
    </>
  ),
  other: (
    <>
      <Path d="M13 18V39C13 46 43 46 43 39V18C43 25 13 25 13 18Z" />
      <Path d="M13 18C13 11 43 11 43 18C43 25 13 25 13 18Z" fillOpacity={0.45} />
      <Sparkle x={28} y={33.5} radius={6} />
    </>
  ),
  card: (
    <>
      <Rect x={15} y={10} width={26} height={36} rx={3} fillOpacity={0.16} />
      <Path d="M19 14.5H37V31H19Z" fillOpacity={0.3} />
      <Path d="M19 36H37M19 40.5H30" />
      <Sparkle x={28} y={22.75} radius={5.5} />
    </>
  ),
  binder: (
    <>
      <Rect x={13} y={10} width={32} height={36} rx={3} fillOpacity={0.16} />
      <Path d="M19.5 14.5H28V26H19.5ZM32 14.5H40.5V26H32ZM19.5 30H28V41.5H19.5Z" />
      <Path d="M10 18H15.5M10 28H15.5M10 38H15.5" />
      <Sparkle x={36.25} y={35.75} radius={5.5} />
    </>
  ),
  swap: (
    <>
      <Rect x={10} y={17} width={17} height={24} rx={2} transform="rotate(-10 18 29)" />
      <Rect x={29} y={15} width={17} height={24} rx={2} transform="rotate(10 38 27)" />
      <Path
        d="M17 12Q25 6 33 10M31 6.5 33 10 29 11M39 44Q31 50 23 46M25 49.5 23 46 27 45"
        fill="none"
      />
      <Sparkle x={18.5} y={29} radius={4.5} />
      <Sparkle x={37.5} y={27} radius={4.5} />
    </>
  ),
  bell: (
    <>
      <Path d="M13 39Q17.5 34 17.5 25C17.5 9 38.5 9 38.5 25Q38.5 34 43 39Z" />
      <Path d="M28 9.5V13M23.5 42.5Q28 48 32.5 42.5" fill="none" />
      <Sparkle x={28} y={27} radius={6} />
    </>
  ),
  magnifier: (
    <>
      <Circle cx={25} cy={25} r={13} />
      <Path d="M34.5 34.5 45 45" strokeWidth={2.5} />
      <Sparkle x={25} y={25} radius={6.5} />
    </>
  ),
  viewfinder: (
    <>
      <Path d="M11 18V10H19M37 10H45V18M45 38V46H37M19 46H11V38" fill="none" />
      <Rect x={19} y={15.5} width={18} height={25} rx={2} />
      <Sparkle x={28} y={28} radius={6} />
    </>
  ),
  document: (
    <>
      <Path d="M15 10H33L42 19V46H15Z" fillOpacity={0.16} />
      <Path d="M33 10V19H42Z" fillOpacity={0.45} />
      <Path d="M19.5 27H37.5V41.5H19.5ZM19.5 32H37.5M19.5 36.75H37.5M26 27V41.5" />
      <Sparkle x={24} y={18.5} radius={4.5} />
    </>
  ),
  check: (
    <>
      <Circle cx={28} cy={28} r={17} />
      <Path
        d="M20 28.5 26 34.5 36.5 22"
        fill="none"
        stroke={colors.textPrimary}
        strokeWidth={2.5}
      />
    </>
  ),
  cloud: (
    <>
      <Path d="M18 39C7 39 7 25.5 17 25C18 12 36 12 38 24C49 24 49 39 38 39Z" />
      <Path d="M14 12 43 45" stroke={colors.textPrimary} />
    </>
  ),
  warning: (
    <>
      <Path d="M28 11 46 43H10Z" />
      <Path d="M28 23V32.5M28 37.4V37.5" stroke={colors.textPrimary} strokeWidth={2.5} />
    </>
  ),
  pin: (
    <>
      <Path d="M28 47C21 39 15 31.5 15 23C15 6 41 6 41 23C41 31.5 35 39 28 47Z" />
      <Sparkle x={28} y={23.5} radius={7} />
    </>
  ),
  shield: (
    <>
      <Path d="M28 9.5Q35 14.5 43 15C43 31 39 41 28 46.5C17 41 13 31 13 15Q21 14.5 28 9.5Z" />
      <Sparkle x={28} y={27} radius={7.5} />
    </>
  ),
};

export type GlyphName = keyof typeof GLYPHS;
