/** `main` is for text and for fills behind white text; every pairing has 4.5:1 contrast. */
export const tones = {
  primary: { main: '#206dc8', tint: '#e3f2fd', chart: '#4a90e2' },
  success: { main: '#1c7e46', tint: '#e8f6ef', chart: '#27ae60' },
  warning: { main: '#9b6208', tint: '#fff3e0', chart: '#f39c12' },
  error: { main: '#d32b1a', tint: '#ffeded', chart: '#d32b1a' },
  approved: { main: '#8a46a8', tint: '#f4ecf8', chart: '#8a46a8' },
  neutral: { main: '#657172', tint: '#f0f4f7', chart: '#95a5a6' },
} as const;

export type Tone = keyof typeof tones;

export const palette = {
  page: '#f5f6fa',
  surface: '#ffffff',
  text: '#2c3e50',
  secondaryText: tones.neutral.main,
  inverseText: '#ffffff',
  groupHeader: '#e8f4f8',
  openForm: '#f8f9fa',
  divider: '#f0f0f0',
  outline: '#8e8e8e',
  mutedText: '#4f6679',
  track: '#dfe3e9',
  stateLayer: '#0b1f33',
  backdrop: 'rgba(22, 32, 43, 0.55)',
  photoBackground: '#10171f',
} as const;

/** `text` has 4.5:1 contrast on `fill`. */
export interface FillColors {
  fill: string;
  text: string;
}

export const shadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.08)',
  overlay: '0 8px 32px rgba(0, 0, 0, 0.2)',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { badge: 6, control: 8, card: 12, pill: 999 } as const;

export const breakpoints = { tablet: 600, sideRail: 900, wide: 1200 } as const;

export const TOUCH_TARGET_SIZE = 48;

export const DISABLED_OPACITY = 0.45;
