/** Design tokens. tailwind.config.js exposes `colors` and `radii` as class names. */
export const colors = {
  canvas: '#000000',
  panel: '#111318',
  raised: '#1C1F28',
  scrim: 'rgba(8, 10, 14, 0.88)',
  glass: 'rgba(255, 255, 255, 0.14)',
  outline: 'rgba(255, 255, 255, 0.15)',
  divider: 'rgba(255, 255, 255, 0.08)',
  foreground: '#FFFFFF',
  muted: '#A6ADB8',
  accent: '#34D399',
  info: '#93C5FD',
  warning: '#FBBF24',
  danger: '#FB7185',
  rain: '#60A5FA',
  temperature: '#FB923C',
  night: 'rgba(99, 102, 241, 0.14)',
} as const;

export const windColors = {
  light: '#7DD3FC',
  moderate: '#4ADE80',
  strong: '#FBBF24',
  severe: '#FB7185',
} as const;

export const dayColors = {
  weekday: colors.foreground,
  saturday: colors.info,
  holiday: '#FDA4AF',
} as const;

export const ratingColors = {
  great: windColors.moderate,
  good: windColors.light,
  fair: colors.warning,
  poor: colors.danger,
} as const;

export const tabColors = {
  Home: colors.accent,
  Search: '#60A5FA',
  History: '#FBBF24',
  Articles: '#A78BFA',
  Settings: '#CBD5E1',
} as const;

export const radii = { chip: '14px', panel: '20px', card: '24px' } as const;

export const fontFamilies = {
  light: { latin: 'Poppins_300Light', japanese: 'ZenKakuGothicNew_400Regular' },
  regular: { latin: 'Poppins_400Regular', japanese: 'ZenKakuGothicNew_400Regular' },
  bold: { latin: 'Poppins_600SemiBold', japanese: 'ZenKakuGothicNew_700Bold' },
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** `maxScale` limits the system text size for styles that are large already. */
export const textStyles = {
  display: { fontSize: 76, lineHeight: 88, weight: 'light', maxScale: 1.1 },
  numeral: { fontSize: 52, lineHeight: 62, weight: 'light', maxScale: 1.2 },
  title: { fontSize: 26, lineHeight: 36, weight: 'bold', maxScale: 1.4 },
  headline: { fontSize: 21, lineHeight: 30, weight: 'bold', maxScale: 1.6 },
  heading: { fontSize: 17, lineHeight: 25, weight: 'bold', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 23, weight: 'regular', maxScale: 2 },
  label: { fontSize: 13, lineHeight: 20, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 18, weight: 'regular', maxScale: 2 },
} as const;

export type TextVariant = keyof typeof textStyles;

/** Returns `hexColor` (#RRGGBB) with `opacity` between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
