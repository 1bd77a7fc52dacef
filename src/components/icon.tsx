import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, iconSizes, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** A decorative glyph: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 'md', color = 'textPrimary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />;
}
