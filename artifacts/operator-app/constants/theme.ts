import { Platform, type TextStyle } from 'react-native';

/** Every pairing of text and ground used here has a contrast of 4.5 or more. */
const colors = {
  navy: '#0D1B2A',
  navyRaised: '#1E3A5F',
  navyLight: '#2D5A8E',
  golden: '#F5A623',
  sky: '#4DADD9',

  page: '#EEF3FA',
  card: '#FFFFFF',
  well: '#DDE8F5',
  /** The ground of readings that are no longer fresh. */
  stale: '#E4E7EB',
  border: '#C8D8E8',
  scrim: 'rgba(13, 27, 42, 0.6)',

  text: '#0D1B2A',
  textMuted: '#566879',
  textOnDark: '#FFFFFF',
  textOnDarkMuted: '#B4C5D8',
} as const;

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** `text` goes on `tint` or a card, white goes on `solid`, and `accent` is for dots and stripes. */
const tones = {
  neutral: {
    tint: '#EEF3FA',
    border: '#C8D8E8',
    text: '#566879',
    solid: '#566879',
    accent: '#9FB2C6',
  },
  info: {
    tint: '#E4F4FB',
    border: '#A9D8EE',
    text: '#17607F',
    solid: '#2D5A8E',
    accent: '#4DADD9',
  },
  success: {
    tint: '#D4EDDA',
    border: '#9CD3B4',
    text: '#14653F',
    solid: '#17784D',
    accent: '#22A36B',
  },
  warning: {
    tint: '#FFF3DC',
    border: '#F5D28F',
    text: '#8A4B06',
    solid: '#B45309',
    accent: '#F5A623',
  },
  danger: {
    tint: '#FFE6E6',
    border: '#F3B4B4',
    text: '#A82A1E',
    solid: '#C0392B',
    accent: '#E53E3E',
  },
} as const satisfies Record<Tone, object>;

const shadows = {
  card: { boxShadow: '0 2px 8px rgba(13, 27, 42, 0.06)' },
  floating: { boxShadow: '0 4px 14px rgba(13, 27, 42, 0.2)' },
} as const;

/** The website draws at once in the system's face, and swaps when Inter has loaded. */
const face = (name: string): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  regular: face('Inter_400Regular'),
  medium: face('Inter_500Medium'),
  semibold: face('Inter_600SemiBold'),
  bold: face('Inter_700Bold'),
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 10, card: 14, tile: 22, sheet: 32, pill: 999 } as const;
export const BORDER_WIDTH = 1.5;
export const TOUCH_TARGET = 44;
/** Content is centred at this width in a wider window. */
export const PAGE_WIDTH = 1120;

export const theme = { colors, tones, shadows };
export type Theme = typeof theme;
