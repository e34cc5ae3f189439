import type {TextStyle, ViewStyle} from 'react-native';

import type {Mood, Service} from '../domain/vocabulary';

export const colors = {
  page: '#000009',
  chatPage: '#120016',
  violet: '#AA4EFF',
  pink: '#FF5E87',
  cyan: '#4DCFFF',
  lilac: '#E6CCF5',
  success: '#4FD8AF',
  warning: '#FFB547',
  error: '#FF5E87',
  text: '#FFFFFF',
  textSupporting: 'rgba(255, 255, 255, 0.64)',
  textOnLight: '#0B0714',
  glass: 'rgba(255, 255, 255, 0.08)',
  border: 'rgba(255, 255, 255, 0.1)',
  track: 'rgba(255, 255, 255, 0.16)',
  selected: 'rgba(236, 236, 236, 0.28)',
  selectedBorder: 'rgba(255, 255, 255, 0.6)',
  skeleton: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(0, 0, 9, 0.72)',
  /** Glass that floats over artwork, dark enough for text on any poster. */
  floating: 'rgba(22, 20, 32, 0.86)',
  raised: '#191722',
  toast: '#332F45',
  buttonStart: '#9333EA',
  buttonEnd: '#D92662',
};

export const gradients = {
  mainButton: [colors.buttonStart, colors.buttonEnd],
  aiPanel: ['#1D0645', '#2F052B'],
  missingArtwork: ['#4A2A8C', '#6B2158'],
};

/** The colour that fades down from the top of a screen. */
export const tints = {
  teal: '#15485D',
  violet: '#2A0A55',
  plum: '#3D0938',
  blue: '#16255A',
};

export const moodColors: Record<Mood, string> = {
  cozy: '#FFB547',
  funny: '#E5D44A',
  romantic: '#FF5E87',
  thrilling: '#FF7A45',
  scary: '#F0605D',
  dark: '#9AA0C8',
  'mind-bending': '#B974FF',
  emotional: '#4DCFFF',
  adventurous: '#4FD8AF',
  inspiring: '#FFD166',
  quirky: '#F78BE0',
  thoughtful: '#7FA6FF',
};

/** Brand hues, darkened until white text passes 4.5:1. */
export const serviceColors: Record<Service, string> = {
  netflix: '#B9101A',
  prime: '#0767B3',
  disney: '#1642BC',
  hbo: '#43299B',
  hulu: '#0B7A48',
  apple: '#48484F',
  paramount: '#0052D6',
  peacock: '#7A6200',
  crunchyroll: '#B04A00',
  starz: '#0A5C63',
};

export const spacing = {xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48};

export const radii = {sm: 6, md: 12, lg: 20, xl: 28, pill: 999};

export const sizes = {
  touchTarget: 44,
  header: 60,
  tabBar: 68,
  railPoster: 124,
  posterAspectRatio: 2 / 3,
};

/** One family per weight and no `fontWeight`, which Android would resolve to another face. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
};

export const typography = {
  screenTitle: {fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6},
  cardTitle: {fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 26, letterSpacing: -0.3},
  section: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  label: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  tab: {fontFamily: fonts.regular, fontSize: 11, lineHeight: 14},
} satisfies Record<string, TextStyle>;

export const glassSurface = {
  backgroundColor: colors.glass,
  borderColor: colors.border,
  borderWidth: 1,
  borderBottomWidth: 0,
} satisfies ViewStyle;

export const selectedSurface = {
  backgroundColor: colors.selected,
  borderColor: colors.selectedBorder,
} satisfies ViewStyle;

/** Adds an alpha channel to a #RRGGBB colour. */
export function withOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
