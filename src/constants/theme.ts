import type { TextStyle } from 'react-native';

export const colors = {
  background: '#080E14',
  surface: '#121820',
  surfaceInset: '#181C27',
  surfaceRaised: '#202633',
  textPrimary: '#F2E9DA',
  textSecondary: '#B9AD9A',
  textMuted: '#9C9282',
  accent: '#E2C58D',
  success: '#6ECF8B',
  warning: '#E0A65A',
  danger: '#FF7079',
  violet: '#A899FF',
  blue: '#70A9FF',
  border: '#2B3038',
  borderAccent: '#3A3429',
  borderInput: '#7A7160',
  glow: '#7C6EFF',
  scrim: '#000000',
} as const;

export type ColorName = keyof typeof colors;

/** The colours that a badge, a panel or a banner can take. */
export type Tone = Extract<
  ColorName,
  'accent' | 'success' | 'warning' | 'danger' | 'violet' | 'blue' | 'textMuted'
>;

export const opacities = {
  wash: 0.05,
  fill: 0.1,
  panelBorder: 0.28,
  badgeBorder: 0.3,
  disabled: 0.4,
  selectedBorder: 0.55,
  scrim: 0.66,
  pressed: 0.76,
} as const;

/** Returns the `#RRGGBBAA` form of a theme colour; `opacity` is between 0 and 1. */
export function applyOpacity(color: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${colors[color]}${alpha.toString(16).padStart(2, '0')}`;
}

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  gutter: 18,
  panelGap: 10,
  panelPadding: 14,
} as const;

export const radii = { thumbnail: 6, control: 13, panel: 18, sheet: 24, pill: 999 } as const;

export const sizes = { border: 1, touchTarget: 44, button: 48 } as const;

export const iconSizes = { xs: 13, sm: 17, md: 21, lg: 24, xl: 30 } as const;

export const fontFamilies = {
  serif: 'Fraunces-Medium',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
} as const;

export const typography = {
  totalValue: { fontFamily: fontFamilies.serif, fontSize: 43, lineHeight: 50 },
  screenTitle: { fontFamily: fontFamilies.serif, fontSize: 30, lineHeight: 35 },
  sectionTitle: { fontFamily: fontFamilies.serif, fontSize: 22, lineHeight: 27 },
  price: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 24 },
  overline: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21 },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 18 },
  tabLabel: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
