export const TINTS = [
  'blue',
  'indigo',
  'green',
  'orange',
  'red',
  'gray',
] as const;

export type Tint = (typeof TINTS)[number];

export interface TintColors {
  /** Icons and markers. */
  icon: string;
  /** Text on the background, the surface or `soft`, at 4.5:1 or more. */
  text: string;
  /** A fill under `onFill` text, at 4.5:1 or more. */
  fill: string;
  /** A translucent fill for badges and banners. */
  soft: string;
}

const LIGHT_PLAN_COLORS = {
  ground: '#F7F5F0',
  block: '#ECE7DC',
  sidewalk: '#D9D5CC',
  roadway: '#FFFFFF',
  crosswalk: '#C4C0B6',
  lawn: '#CDE8BD',
  tree: '#A5D292',
  midway: '#E4DFF8',
  plaza: '#F8E3C6',
  parking: '#DDE1E7',
  water: '#B9DDF5',
  stall: '#FFC46B',
  stallOutline: '#B87408',
  label: '#48484A',
};

const DARK_PLAN_COLORS: typeof LIGHT_PLAN_COLORS = {
  ground: '#0B0B0D',
  block: '#1A1A1D',
  sidewalk: '#29292D',
  roadway: '#3B3B41',
  crosswalk: '#6B6B73',
  lawn: '#17301F',
  tree: '#24492F',
  midway: '#24223F',
  plaza: '#352A1B',
  parking: '#23272E',
  water: '#14304A',
  stall: '#7A4E0A',
  stallOutline: '#E0982B',
  label: '#D1D1D6',
};

export interface Theme {
  colorScheme: 'light' | 'dark';
  background: string;
  surface: string;
  text: string;
  textSecondary: string;
  onFill: string;
  border: string;
  pressed: string;
  /** Laid over a blur. */
  glass: string;
  /** Cards, sheets, and glass where there is no blur. */
  glassOpaque: string;
  glassBorder: string;
  scrim: string;
  shadow: string;
  tints: Record<Tint, TintColors>;
  plan: typeof LIGHT_PLAN_COLORS;
}

function createTint(icon: string, text: string, fill: string): TintColors {
  const tenPercentAlpha = '1A';
  return { icon, text, fill, soft: icon + tenPercentAlpha };
}

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  background: '#FFFFFF',
  surface: '#F5F5F5',
  text: '#000000',
  textSecondary: '#666666',
  onFill: '#FFFFFF',
  border: '#E0E0E0',
  pressed: '#0000000F',
  glass: '#FFFFFFD9',
  glassOpaque: '#FFFFFFF7',
  glassBorder: '#0000001A',
  scrim: '#00000040',
  shadow: '0 8px 24px rgba(0, 0, 0, 0.1)',
  plan: LIGHT_PLAN_COLORS,
  tints: {
    blue: createTint('#007AFF', '#0062CC', '#0062CC'),
    indigo: createTint('#5856D6', '#5856D6', '#5856D6'),
    green: createTint('#34C759', '#1B7234', '#1B7234'),
    orange: createTint('#FF9800', '#8F5400', '#8F5400'),
    red: createTint('#FF3B30', '#C4261D', '#C4261D'),
    gray: createTint('#8E8E93', '#666666', '#666666'),
  },
};

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  background: '#000000',
  surface: '#1C1C1E',
  text: '#FFFFFF',
  textSecondary: '#ABABAB',
  onFill: '#FFFFFF',
  border: '#38383A',
  pressed: '#FFFFFF1A',
  glass: '#111113D9',
  glassOpaque: '#111113F7',
  glassBorder: '#FFFFFF2E',
  scrim: '#00000080',
  shadow: LIGHT_THEME.shadow,
  plan: DARK_PLAN_COLORS,
  tints: {
    blue: createTint('#0A84FF', '#0A84FF', '#0062CC'),
    indigo: createTint('#5E5CE6', '#A3A1FF', '#5856D6'),
    green: createTint('#32D74B', '#32D74B', '#1B7234'),
    orange: createTint('#FF9F0A', '#FF9F0A', '#8F5400'),
    red: createTint('#FF453A', '#FF453A', '#C4261D'),
    gray: createTint('#98989D', '#ABABAB', '#666666'),
  },
};

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  gutter: 16,
  lg: 24,
  xl: 32,
} as const;

export const RADIUS = {
  input: 8,
  badge: 12,
  button: 14,
  card: 20,
  pill: 999,
} as const;

export const SIZES = {
  touchTarget: 48,
  swipeAction: 72,
  columnMaxWidth: 640,
} as const;

/** Inter's PostScript name for each weight that ships. */
export const FONT_NAMES = {
  '400': 'Inter-Regular',
  '600': 'Inter-SemiBold',
  '700': 'Inter-Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '700' },
  pageTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  longPageTitle: { fontSize: 21, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  markerLabel: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
