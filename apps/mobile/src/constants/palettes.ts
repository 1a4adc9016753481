export type Tone = 'brand' | 'neutral' | 'green' | 'amber' | 'red' | 'blue' | 'violet';

const SAME_IN_BOTH = {
  onFill: '#FFFFFF',
  onFillSoft: 'rgba(255, 255, 255, 0.85)',
  amberFill: '#F59E0B',
  onAmber: '#0F172A',
  destructiveFill: '#B91C1C',
  proFill: '#7C3AED',
  gold: '#FCD34D',
  deepTeal: '#0B4D64',
  night: '#0F0F1A',
  glass: 'rgba(255, 255, 255, 0.15)',
  glassBorder: 'rgba(255, 255, 255, 0.2)',
  glassOutline: 'rgba(255, 255, 255, 0.35)',
  glow: 'rgba(255, 255, 255, 0.045)',
  shade: 'rgba(0, 0, 0, 0.2)',
};

const LIGHT = {
  ...SAME_IN_BOTH,
  canvas: '#F8FAFC',
  card: '#FFFFFF',
  well: '#F1F5F9',
  hairline: '#E2E8F0',
  outline: '#7C8BA1',
  scrim: 'rgba(0, 0, 0, 0.5)',
  bar: '#FFFFFF',
  barBorder: 'rgba(15, 23, 42, 0.08)',
  ink: '#0F172A',
  soft: '#475569',
  faint: '#5B6B82',
  brandFill: '#0B4D64',
  brand: '#0B4D64',
  brandTint: 'rgba(14, 107, 140, 0.08)',
  neutral: '#475569',
  neutralTint: '#F1F5F9',
  green: '#047857',
  greenTint: '#D1FAE5',
  amber: '#92400E',
  amberTint: '#FEF3C7',
  red: '#B91C1C',
  redTint: '#FEE2E2',
  blue: '#1D4ED8',
  blueTint: '#DBEAFE',
  violet: '#6D28D9',
  violetTint: '#EDE9FE',
};

export type Palette = typeof LIGHT;
export type ColorName = keyof Palette;

const DARK: Palette = {
  ...SAME_IN_BOTH,
  canvas: '#0F0F1A',
  card: '#1E1E2E',
  well: '#2A2A3C',
  hairline: '#3A3A4C',
  outline: '#74748C',
  scrim: 'rgba(0, 0, 0, 0.7)',
  bar: '#171920',
  barBorder: 'rgba(255, 255, 255, 0.1)',
  ink: '#E2E8F0',
  soft: '#B4C0D0',
  faint: '#94A3B8',
  brandFill: '#0E6B8C',
  brand: '#4DB8DC',
  brandTint: 'rgba(77, 184, 220, 0.12)',
  neutral: '#B4C0D0',
  neutralTint: '#2A2A3C',
  green: '#6EE7B7',
  greenTint: '#064E3B',
  amber: '#FCD34D',
  amberTint: '#78350F',
  red: '#FCA5A5',
  redTint: '#7F1D1D',
  blue: '#93C5FD',
  blueTint: '#1E3A5F',
  violet: '#C4B5FD',
  violetTint: '#3B1F7E',
};

export const PALETTES = { light: LIGHT, dark: DARK };

export const GRADIENTS = {
  hero: ['#0B4D64', '#002873'],
  account: ['#083D50', '#0B4D64', '#0E6B8C'],
  pro: ['#7C3AED', '#4F46E5'],
} as const;

/** The background on which a tone's own color is readable. */
export const tintOf = (tone: Tone): ColorName => `${tone}Tint`;
