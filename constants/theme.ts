import type { TextStyle } from 'react-native';

/** Roles on the navy header, on blue fills and on figures, which are the same in both schemes. */
const fixedColors = {
  button: '#2563EB',
  onFill: '#FFFFFF',
  fillOverlay: 'rgba(255, 255, 255, 0.16)',
  destructiveFill: '#BA3F3F',
  figureBackground: '#FFFFFF',
  figureLine: '#17181C',
  figureHighlight: '#FFD21F',
  figureControl: '#EFF6FF',
  scrim: 'rgba(11, 18, 32, 0.62)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  text: '#111827',
  secondaryText: '#374151',
  tertiaryText: '#686E7C',
  divider: '#E5E7EB',
  controlOutline: '#878D98',
  header: '#1E3A8A',
  readinessFill: '#2D5FBF',
  accent: '#2563EB',
  accentContainer: '#EFF6FF',
  link: '#1D4ED8',
  highlight: '#FDE68A',
  success: '#0B7D57',
  successContainer: '#DCFCE7',
  error: '#BA3F3F',
  errorContainer: '#FDE8E8',
  warning: '#996207',
  warningContainer: '#FFFBEB',
  warningGraphic: '#D97706',
  warningOutline: '#FDE68A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1220',
  surface: '#151E30',
  surfaceVariant: '#1F2A40',
  text: '#F3F4F6',
  secondaryText: '#D1D5DB',
  tertiaryText: '#9CA3AF',
  divider: '#26324A',
  controlOutline: '#6F7C94',
  header: '#172554',
  readinessFill: '#1E40AF',
  accent: '#7FB0FF',
  accentContainer: '#172B52',
  link: '#A5C8FF',
  highlight: '#5C4512',
  success: '#34D399',
  successContainer: '#0F3328',
  error: '#F98080',
  errorContainer: '#3F1A1F',
  warning: '#FBBF24',
  warningContainer: '#382A0C',
  warningGraphic: '#FBBF24',
  warningOutline: '#5C4512',
};

/** Foreground and background pairs that reach a contrast of 4.5:1. */
export const tones = {
  accent: { foreground: 'accent', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  neutral: { foreground: 'secondaryText', background: 'surfaceVariant' },
  filled: { foreground: 'onFill', background: 'readinessFill' },
  onFill: { foreground: 'onFill', background: 'fillOverlay' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { chip: 10, control: 14, card: 18, dialog: 22, sheet: 24, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  header: 54,
  button: 52,
  answerButton: 62,
  figureTileWidth: 134,
  maxColumnWidth: 720,
  /** Below this window height, in points per unit of font scale, screens use their compact layout. */
  compactHeight: 700,
  /** Below this window width, in points per unit of font scale, a picture goes above its text. */
  largeTextWidth: 260,
  narrowWidth: 350,
  tabletWidth: 600,
} as const;

export const MOTION_DURATION_MS = 200;

/** Limits on the system's text size. Pinned controls grow less, so that they leave room for the content. */
export const maxFontScale = { content: 2, heading: 1.5, pinned: 1.3, fixed: 1 } as const;

export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
  extraBold: 'Poppins_800ExtraBold',
} as const;

export const textStyles = {
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 17 },
  control: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21 },
  statement: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  reading: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 24 },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  title: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 23 },
  question: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 26 },
  narrowQuestion: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 30 },
  verdict: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 38 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
