export type Tone = 'accent' | 'positive' | 'negative' | 'info' | 'textMuted';
export type ColorName = keyof typeof DARK_COLORS;

export interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
  /** Backgrounds on which text of the same tone has a contrast of 4.5:1. */
  tints: Record<Tone, string>;
  /** Route colours from slowest to fastest. */
  speedColors: readonly string[];
}

const DARK_COLORS = {
  background: '#0D1527',
  surface: '#1A2744',
  border: '#2D3F63',
  mapBackground: '#131D35',
  scrim: '#030712B3',
  text: '#E2E8F0',
  textMuted: '#94A3B8',
  accent: '#F59E0B',
  accentFill: '#F59E0B',
  onAccentFill: '#0D1527',
  positive: '#22C55E',
  negative: '#F87171',
  info: '#60A5FA',
  switchThumb: '#FFFFFF',
  strongBorder: '#3B5080',
  gold: '#FBBF24',
  silver: '#CBD5E1',
  bronze: '#D98E4C',
};

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: DARK_COLORS,
  tints: {
    accent: '#F59E0B24',
    positive: '#22C55E24',
    negative: '#F871711C',
    info: '#60A5FA21',
    textMuted: '#94A3B81F',
  },
  speedColors: ['#22D3EE', '#FDE047', '#F59E0B', '#F97316'],
};

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: {
    background: '#F4F4F5',
    surface: '#FFFFFF',
    border: '#E5E7EB',
    mapBackground: '#ECEFF3',
    scrim: '#11182780',
    text: '#111827',
    textMuted: '#4B5563',
    accent: '#B45309',
    accentFill: '#F59E0B',
    onAccentFill: '#0D1527',
    positive: '#15803D',
    negative: '#B91C1C',
    info: '#1D4ED8',
    switchThumb: '#FFFFFF',
    strongBorder: '#B6BCC7',
    gold: '#CA8A04',
    silver: '#64748B',
    bronze: '#A15C22',
  },
  tints: {
    accent: '#FEF4CD',
    positive: '#DCFCE7',
    negative: '#FEE2E2',
    info: '#DBEAFE',
    textMuted: '#E5E7EB',
  },
  speedColors: ['#0891B2', '#EAB308', '#F97316', '#C2410C'],
};

export const ACCENT_GRADIENT = ['#FBBF24', '#D97706'] as const;
