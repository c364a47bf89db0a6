export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 14, field: 14, card: 24, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** Text follows the system's text size up to 200%. */
export const MAX_FONT_SCALE = 2;

/** Pinned bars stop earlier, or they would fill a small screen. */
export const MAX_PINNED_FONT_SCALE = 1.5;

export const ICON_STROKE_WIDTH = 1.9;

/** Each weight is its own family, so no style sets `fontWeight`. */
export const fontFamily = {
  regular: 'Manrope-Regular',
  semibold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
} as const;

export const typography = {
  numeral: { fontFamily: fontFamily.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  screenTitle: { fontFamily: fontFamily.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  headline: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  cardTitle: { fontFamily: fontFamily.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamily.semibold, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof typography;

export const lightColors = {
  background: '#F3F5FA',
  surface: '#FFFFFF',
  field: '#EEF2FA',
  divider: '#E1E7F2',
  outline: '#B4C0D9',
  text: '#101A33',
  secondaryText: '#586582',
  accent: '#2450DB',
  accentContainer: '#E3EAFF',
  onAccent: '#FFFFFF',
  gradientStart: '#1E44C8',
  gradientEnd: '#2F6BEA',
  onGradient: '#FFFFFF',
  gradientContainer: 'rgba(255, 255, 255, 0.14)',
  success: '#0F7A4D',
  successContainer: '#DDF5E9',
  warning: '#9A4F00',
  warningContainer: '#FFF0D9',
  error: '#C62834',
  errorContainer: '#FDE7E9',
  recentZone: '#F6A93B',
  glp1: '#2450DB',
  trt: '#0B7580',
  hrt: '#B5307A',
  peptide: '#6D3FD1',
  other: '#586582',
  selectedSegment: '#FFFFFF',
  thumb: '#FFFFFF',
  toast: '#101A33',
  onToast: '#EEF2FA',
  toastAction: '#A9C1FF',
  scrim: '#050A18',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  background: '#0A1122',
  surface: '#151F36',
  field: '#1C2844',
  divider: '#26334F',
  outline: '#4A5A7E',
  text: '#EEF2FA',
  secondaryText: '#9AA8C5',
  accent: '#84A6FF',
  accentContainer: '#1F2F5C',
  onAccent: '#0A1122',
  gradientStart: '#16297A',
  gradientEnd: '#1D47B8',
  onGradient: '#FFFFFF',
  gradientContainer: 'rgba(255, 255, 255, 0.14)',
  success: '#5BD69A',
  successContainer: '#12352B',
  warning: '#FFC266',
  warningContainer: '#3A2A10',
  error: '#FF8E95',
  errorContainer: '#3F1A22',
  recentZone: '#E0932A',
  glp1: '#84A6FF',
  trt: '#4FD0DB',
  hrt: '#F58CC4',
  peptide: '#B79CFF',
  other: '#9AA8C5',
  selectedSegment: '#0A1122',
  thumb: '#FFFFFF',
  toast: '#2C3A5C',
  onToast: '#EEF2FA',
  toastAction: '#A9C1FF',
  scrim: '#000000',
};

/** The foreground and background of pills and notices. */
export const tones = {
  accent: { foreground: 'accent', background: 'accentContainer' },
  neutral: { foreground: 'secondaryText', background: 'field' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
