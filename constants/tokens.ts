import type { HbiBand } from './scales';

export type Scheme = 'light' | 'dark';

export const space = { xs: 4, sm: 8, snug: 12, md: 16, lg: 24, xl: 32 } as const;
export const corner = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;
/** Wider screens centre a column of this width. */
export const COLUMN_WIDTH = 560;
/** The floating tab bar and its "+". */
export const DOCK_HEIGHT = 56;

/** Past this text size, what stood side by side goes one under another. */
export const LARGE_TEXT_SCALE = 1.3;

export const MOTION_MS = 140;
/** A form or a sheet, sliding up or away. */
export const SLIDE_MS = 240;
export const SWELL_SCALE = 1.1;

export const fonts = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' } as const;

export const typeScale = {
  title: { size: 28, line: 34, strong: true },
  heading: { size: 22, line: 28, strong: true },
  subheading: { size: 18, line: 24, strong: true },
  body: { size: 16, line: 22, strong: false },
  small: { size: 13, line: 17, strong: false },
  caption: { size: 11, line: 13, strong: false },
  tab: { size: 10, line: 13, strong: true },
} as const;
export type TypeVariant = keyof typeof typeScale;

const light = {
  page: '#F7F8FA',
  surface: '#FFFFFF',
  cardTop: '#FFFFFF',
  cardBottom: '#F4F4F8',
  /** The ground of a control or picture that sits on a card. */
  well: '#EDEFF3',
  text: '#1A1A2E',
  muted: '#5B6270',
  line: '#E5E7EB',
  track: '#E5E7EB',
  /** The edge of an input, at 3:1 against a card. */
  outline: '#858C99',
  accent: '#00796B',
  onAccent: '#FFFFFF',
  accentTint: '#E0F2F1',
  danger: '#C62828',
  dangerTint: '#FEE2E2',
  switchThumb: '#FFFFFF',
  dock: '#EEEFF3F7',
  toast: '#26262B',
  onToast: '#F2F2F7',
  toastAction: '#6FE0D2',
  scrim: '#00000073',
  shadow: '0 3px 10px #1A1A2E1A',
};
export type Palette = typeof light;

const dark: Palette = {
  page: '#1C1C1E',
  surface: '#2C2C2E',
  cardTop: '#3A3A3C',
  cardBottom: '#2C2C2E',
  well: '#232325',
  text: '#F2F2F7',
  muted: '#AEAEB2',
  line: '#444447',
  track: '#515155',
  outline: '#8E8E93',
  accent: '#4DD0C0',
  onAccent: '#1C1C1E',
  accentTint: '#1A3333',
  danger: '#FF8A80',
  dangerTint: '#3D1919',
  switchThumb: '#F2F2F7',
  dock: '#2C2C2EF7',
  // Dark on dark: a bright bar would dazzle at night.
  toast: '#48484C',
  onToast: '#F2F2F7',
  toastAction: '#6FE0D2',
  scrim: '#000000A6',
  shadow: '0 3px 10px #00000059',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** The same in both schemes and in print. Each band is darker than the one before it. */
export const bandColours: Record<HbiBand, { fill: string; ink: string }> = {
  remission: { fill: '#A5E3B5', ink: '#1A1A2E' },
  mild: { fill: '#EDB93C', ink: '#1A1A2E' },
  moderate: { fill: '#E8772E', ink: '#1A1A2E' },
  severe: { fill: '#C62839', ink: '#FFFFFF' },
  incomplete: { fill: '#C4C8D0', ink: '#1A1A2E' },
};
export const ALL_BANDS = Object.keys(bandColours) as HbiBand[];
