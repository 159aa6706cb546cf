import {createContext, createElement, type PropsWithChildren, use} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';

const LIGHT_COLORS = {
  header: '#340E5C',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D9C9F2',
  onHeaderSuccess: '#8BE69B',
  primary: '#340E5C',
  onPrimary: '#FFFFFF',
  accent: '#7D3CFF',
  onAccent: '#FFFFFF',
  tint: '#F0E6FF',
  page: '#F5F6FB',
  card: '#FFFFFF',
  text: '#363636',
  textSecondary: '#5F6473',
  placeholder: '#6F7483',
  border: '#D0D4DC',
  divider: '#ECEDF3',
  switchTrack: '#8F94A3',
  scrim: 'rgba(20, 8, 36, 0.55)',
  neutralTint: '#E9EBF2',
  success: '#0B781D',
  successTint: '#E3F5E6',
  warning: '#8A5200',
  warningTint: '#FFF1D6',
  danger: '#B3261E',
  dangerTint: '#FDE9E7',
  info: '#1757B8',
  infoTint: '#E4EEFD',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  header: '#26103F',
  primary: '#C9ABFF',
  onPrimary: '#22093D',
  tint: '#33224F',
  page: '#131019',
  card: '#1F1A29',
  text: '#F1EEF6',
  textSecondary: '#B0A9BE',
  placeholder: '#958DA6',
  border: '#453D55',
  divider: '#2F2939',
  switchTrack: '#6E6680',
  scrim: 'rgba(0, 0, 0, 0.7)',
  neutralTint: '#2F2939',
  success: '#6FD581',
  successTint: '#17331E',
  warning: '#F5C26B',
  warningTint: '#3A2B10',
  danger: '#FF9C94',
  dangerTint: '#431C1B',
  info: '#9CC2FF',
  infoTint: '#192B49',
};

interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** boxShadow values. */
  shadows: {card: string; floating: string};
}

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: '0 2px 8px rgba(32, 10, 60, 0.06)',
    floating: '0 4px 16px rgba(32, 10, 60, 0.14)',
  },
};

const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  shadows: {card: '0 2px 8px rgba(0, 0, 0, 0.25)', floating: '0 4px 16px rgba(0, 0, 0, 0.5)'},
};

export const TONES = {
  neutral: {foreground: 'textSecondary', background: 'neutralTint'},
  brand: {foreground: 'primary', background: 'tint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
  info: {foreground: 'info', background: 'infoTint'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;
export type Tone = keyof typeof TONES;

/** For categories and chart series, in both themes. White text on each has a contrast of 4.5. */
const SERIES_COLORS = [
  '#7D3CFF',
  '#0B7F7A',
  '#C2410C',
  '#2563EB',
  '#C2257A',
  '#4D7C0F',
  '#9A6700',
  '#64748B',
] as const;

export function getSeriesColor(index: number): string {
  return SERIES_COLORS[index % SERIES_COLORS.length] ?? SERIES_COLORS[0];
}

export const FONTS = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const RADIUS = {small: 8, control: 12, card: 16, sheet: 25, pill: 999} as const;
export const SIZES = {touchTarget: 44, control: 50, header: 60, content: 720, sheet: 560} as const;
const WIDE_LAYOUT_MIN_WIDTH = 768;

const ThemeContext = createContext(LIGHT_THEME);

/** Holds the only subscription to the colour scheme, so that each text and icon needs none. */
export function ThemeProvider({children}: PropsWithChildren) {
  const value = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return createElement(ThemeContext, {value}, children);
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = buildStyles(LIGHT_THEME);
  const darkStyles = buildStyles(DARK_THEME);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
