import { getFontStack } from './fontStack';

export const colors = {
  primary: '#2376D8',
  primaryDark: '#17508F',
  brandBlue: '#4A90E2',
  brandOrange: '#FF8A00',
  surface: '#FFFFFF',
  page: '#F7F7F8',
  inset: '#F4F4F5',
  hairline: '#E4E4E7',
  outline: '#94949E',
  translucentWhite: 'rgba(255, 255, 255, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

/**
 * Every colour meets WCAG AA on white, except the `inverse` ones; `heading` only as large text.
 * Directly on the wash use `default`, `label`, `secondary`, `link` or `heading`.
 */
export const textColors = {
  default: '#18181B',
  label: '#3F3F46',
  secondary: '#52525B',
  muted: '#676770',
  inverse: '#FFFFFF',
  inverseWarning: '#FFE08A',
  inverseDanger: '#FFC9C2',
  link: '#1E40AF',
  heading: '#B85C00',
  primary: '#1F68BE',
  accent: '#BA3E0C',
  success: '#107837',
  danger: '#CB2121',
  warning: '#9D5604',
} as const;
export type TextColor = keyof typeof textColors;

/** `solid` is a background for white icons, and `tint` a background for `text`. */
export const tones = {
  primary: { solid: colors.primary, text: textColors.primary, tint: '#EAF2FC' },
  accent: { solid: '#DB6F00', text: textColors.accent, tint: '#FFF3E3' },
  success: { solid: '#15803D', text: textColors.success, tint: '#E8F6ED' },
  danger: { solid: '#DC2626', text: textColors.danger, tint: '#FCECEC' },
  warning: { solid: '#B45309', text: textColors.warning, tint: '#FDF3E1' },
  violet: { solid: '#7C3AED', text: '#6D28D9', tint: '#F3EFFE' },
  neutral: { solid: '#71717A', text: textColors.secondary, tint: colors.inset },
} as const;
export type Tone = keyof typeof tones;

export const gradients = {
  wash: {
    colors: ['#BAD5F4', '#DBE9F9', '#FFFFFF', '#FFE8CC', '#FFD099'],
    locations: [0, 0.2, 0.5, 0.8, 1],
  },
  hero: {
    colors: [colors.primaryDark, colors.primary, colors.primary, colors.brandOrange],
    locations: [0, 0.7, 0.78, 1],
  },
  inactiveHero: {
    colors: ['#3B4554', '#5F6B7C', '#5F6B7C', '#B4BCC8'],
    locations: [0, 0.7, 0.78, 1],
  },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 } as const;

export const radii = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  field: 50,
  titleBar: 60,
  dialog: 380,
  column: 480,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  header: '0 2px 4px rgba(0, 0, 0, 0.1)',
  toast: '0 2px 4px rgba(0, 0, 0, 0.25)',
  dialog: '0 8px 20px rgba(0, 0, 0, 0.15)',
} as const;

export const opacities = { pressed: 0.7, disabled: 0.6 } as const;

export const motion = {
  entranceMs: 200,
  entranceOffset: 12,
  pulseMs: 750,
  pulseOpacity: 0.4,
} as const;

/** The files in assets/fonts. Android selects a font by file name and iOS by the same PostScript name. */
export const fontNames = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  icons: 'Ionicons',
} as const;

/** The font file selects the weight. Never set `fontWeight`: Android and browsers synthesise it. */
export const fontFamilies = {
  regular: getFontStack(fontNames.regular),
  medium: getFontStack(fontNames.medium),
  semibold: getFontStack(fontNames.semibold),
  bold: getFontStack(fontNames.bold),
} as const;
export type FontWeight = keyof typeof fontFamilies;

export const textStyles = {
  display: { fontSize: 34, lineHeight: 44, fontFamily: fontFamilies.bold },
  amount: { fontSize: 28, lineHeight: 38, fontFamily: fontFamilies.bold },
  title: { fontSize: 26, lineHeight: 34, fontFamily: fontFamilies.bold },
  heading: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.bold },
  subheading: { fontSize: 18, lineHeight: 26, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  bodySmall: { fontSize: 14, lineHeight: 21, fontFamily: fontFamilies.regular },
  label: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.medium },
  labelSmall: { fontSize: 14, lineHeight: 21, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 12, lineHeight: 18, letterSpacing: 0.2, fontFamily: fontFamilies.regular },
} as const;
export type TextVariant = keyof typeof textStyles;
