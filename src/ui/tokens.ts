/** Every visual value of the app. The Tailwind theme, the icons and the report derive from this file. */

const lightColors = {
  text: '#111A33',
  textMuted: '#56607B',
  background: '#F3F5FA',
  surface: '#FFFFFF',
  surfaceAlt: '#F1F3F8',
  border: '#DCE1EE',
  primary: '#23409A',
  primaryBackground: '#E6EBFA',
  onPrimary: '#FFFFFF',
  statusWithin: '#0B6B3A',
  statusWithinBackground: '#E3F5EA',
  statusFlagged: '#B42318',
  statusFlaggedBackground: '#FDE9E7',
  warning: '#8A4B00',
  warningBackground: '#FFF1D6',
  heroStart: '#1F3789',
  heroEnd: '#0F1B4D',
  heroControl: '#35478A',
  onHero: '#FFFFFF',
  onHeroMuted: '#C3CDF0',
  onHeroInverse: '#0F1B4D',
  onHeroWarning: '#F5BE6B',
  timerRed: '#FF6B61',
  timerGreen: '#4ADE80',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

const darkColors: Palette = {
  ...lightColors,
  text: '#E8ECF8',
  textMuted: '#9AA5C4',
  background: '#0A0F1E',
  surface: '#131A2E',
  surfaceAlt: '#1A2340',
  border: '#2A3554',
  primary: '#9DB3FF',
  primaryBackground: '#1E2A52',
  onPrimary: '#0B1540',
  statusWithin: '#5EDB94',
  statusWithinBackground: '#10301F',
  statusFlagged: '#FF9088',
  statusFlaggedBackground: '#3D1714',
  warning: '#F5BE6B',
  warningBackground: '#382810',
  heroStart: '#1A2340',
  heroEnd: '#1A2340',
  heroControl: '#38415C',
};

export const palettes: Record<'light' | 'dark', Palette> = { light: lightColors, dark: darkColors };

/** One family per weight, because Android does not select a weight within a loaded family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'IBMPlexMono_600SemiBold',
} as const;

export const textStyles = {
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.3 },
  meta: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  metaStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  figureTiny: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 18, letterSpacing: -0.4 },
  figureSmall: { fontFamily: fontFamilies.mono, fontSize: 15, lineHeight: 20 },
  figure: { fontFamily: fontFamilies.mono, fontSize: 17, lineHeight: 22 },
  figureLarge: { fontFamily: fontFamilies.mono, fontSize: 22, lineHeight: 28 },
  figureDisplay: { fontFamily: fontFamilies.mono, fontSize: 28, lineHeight: 34 },
  timer: { fontFamily: fontFamilies.mono, fontSize: 44, lineHeight: 52, letterSpacing: -2 },
} as const;

export type TextVariant = keyof typeof textStyles;

export const radii = { chip: 10, field: 14, card: 20, hero: 24, sheet: 28 } as const;

export const sizes = {
  screen: 18,
  card: 16,
  section: 14,
  target: 44,
  field: 52,
  button: 56,
  column: 560,
} as const;

export const shadows = {
  card: '0px 1px 3px rgba(17, 26, 51, 0.07)',
  hero: '0px 4px 12px rgba(17, 26, 51, 0.14)',
} as const;

/** A tap this soon after another is the second half of a double tap. */
export const DOUBLE_TAP_MS = 400;

export const MAX_FONT_SCALE = 1.3;

/** The mark: a pressure trace that falls from a PA wave to a wedge wave, in a 40 × 40 box. */
export const BRAND_TRACE_PATH =
  'M5 26C8 26 8 12 11 12S14 26 17 26S19 18 21.5 18S24 26 26.5 26S28.5 21.5 30.5 21.5S32.5 24.5 35 24.5';
