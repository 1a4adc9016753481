import type { TextStyle } from 'react-native';

export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;

export const RADIUS = {
  xs: 6,
  tile: 10,
  control: 14,
  card: 20,
  sheet: 28,
  hero: 32,
  pill: 999,
} as const;

/** Values for `boxShadow`. */
export const SHADOW = {
  low: '0 1px 2px rgba(0, 0, 0, 0.05)',
  mid: '0 2px 8px rgba(0, 0, 0, 0.08)',
  high: '0 4px 16px rgba(0, 0, 0, 0.12)',
  floating: '0 4px 8px rgba(0, 0, 0, 0.25)',
} as const;

export const TYPE = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '900', letterSpacing: -0.5 },
  hero: { fontSize: 28, lineHeight: 34, fontWeight: '900', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '900' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  lead: { fontSize: 16, lineHeight: 23 },
  rowTitle: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 22 },
  caption: { fontSize: 12, lineHeight: 17 },
  label: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
  overline: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Headers and tabs have no room to grow, so large text enlarges them only this far. */
export const BAR_TEXT_SCALE = 1.2;

export const TOUCH_TARGET = 44;

/** In a wider window the app is a centered column. */
export const MAX_APP_WIDTH = 560;

export const TAB_BAR = { height: 72, lift: 10, clearance: 102 } as const;
