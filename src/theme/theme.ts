import { Platform, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceInset: '#F5F7FB',
  outline: '#E0E7F2',
  foreground: '#1A1D26',
  foregroundMuted: '#5B6577',
  accent: '#0B5FE8',
  onAccent: '#FFFFFF',
  accentSurface: '#EAF3FF',
  success: '#12753F',
  warning: '#A34E00',
  info: '#0B5FE8',
  danger: '#C21F2B',
  summaryStart: '#04205A',
  summaryEnd: '#0B4FC8',
  summaryTile: 'rgba(255, 255, 255, 0.12)',
  onSummary: '#FFFFFF',
  onSummaryMuted: '#EEF4FF',
  switchTrack: '#8B95A7',
  switchThumb: '#FFFFFF',
  toast: '#1A1D26',
  summaryAccent: '#7FDBFF',
  scrim: 'rgba(6, 11, 24, 0.6)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#060B18',
  surface: '#0F1729',
  surfaceInset: '#16213A',
  outline: '#1F2B45',
  foreground: '#ECF0F6',
  foregroundMuted: '#94A3BD',
  accent: '#00D4FF',
  onAccent: '#060B18',
  accentSurface: '#08293C',
  success: '#00E57A',
  warning: '#FFB340',
  info: '#4DA8FF',
  danger: '#FF6B6B',
  summaryStart: '#0B1B3A',
  summaryEnd: '#06394F',
  switchTrack: '#566583',
  toast: '#26344F',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** Mixes two #RRGGBB colours. share is the part of the first, from 0 to 1. */
function mixColors(first: string, second: string, share: number): string {
  const channels = [1, 3, 5].map(index => {
    const readChannel = (color: string): number =>
      parseInt(color.slice(index, index + 2), 16);
    const channel = Math.round(
      readChannel(first) * share + readChannel(second) * (1 - share),
    );
    return channel.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Returns a faint fill and a border for badges and notices. Both are opaque, so the contrast is the same on any background. */
export function getTint(
  { colors, isDark }: Theme,
  color: ColorName,
): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: mixColors(
      colors[color],
      colors.surface,
      isDark ? 0.12 : 0.07,
    ),
    borderColor: mixColors(colors[color], colors.surface, 0.3),
  };
}

export const SPACING = { page: 16, gap: 12, small: 8 };
export const RADII = {
  summary: 24,
  card: 16,
  button: 14,
  input: 12,
  tag: 8,
  pill: 999,
};
export const BUTTON_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;

// Each weight is its own family, because Android ignores fontWeight for a bundled font file.
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
  monospace: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
};

export const TEXT_VARIANTS = {
  display: {
    fontFamily: FONTS.extraBold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: FONTS.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: FONTS.extraBold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  button: { fontFamily: FONTS.extraBold, fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: FONTS.monospace, fontSize: 13, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
