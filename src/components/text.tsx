import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@/constants/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  overline: 'accent',
  caption: 'textMuted',
};

// Display sizes are already large, and the tab bar has a fixed width.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  totalValue: 1.3,
  screenTitle: 1.15,
  sectionTitle: 1.5,
  tabLabel: 1.15,
};

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
