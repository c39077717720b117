const light = {
  page: '#FAF7F0',
  card: '#FFFFFF',
  line: '#E4DFD3',
  /** The edge of a field or switch, which needs a contrast of 3. */
  outline: '#7A8089',
  text: '#1F2733',
  secondary: '#5A6270',
  accent: '#0B6560',
  onAccent: '#FFFFFF',
  danger: '#A8322A',
  dangerFill: '#FBE9E5',
  warningFill: '#FBEFD2',
  free: '#DCEEE8',
  maybe: '#EDB84F',
  maybeMark: '#6B4700',
  maybeNumeral: '#1F2733',
  unavailable: '#3D3A63',
  notAnswered: '#7A8089',
  /** Per-day counts, from fewest to most free, and the numeral that reads on each. */
  count: ['#EEF3EC', '#C3E0D6', '#86C2B4', '#2A7A70', '#0B4F4B'],
  onCount: ['#1F2733', '#1F2733', '#1F2733', '#FFFFFF', '#FFFFFF'],
  hover: 'rgba(31, 39, 51, 0.06)',
  /** Fades a day's tile under a finger. */
  pressed: 'rgba(250, 247, 240, 0.35)',
  scrim: 'rgba(20, 24, 31, 0.5)',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#14181F',
  card: '#1D232C',
  line: '#2B323D',
  outline: '#7C8594',
  text: '#ECE9E1',
  secondary: '#A3AAB6',
  accent: '#6FD0C2',
  onAccent: '#14181F',
  danger: '#F4A39A',
  dangerFill: '#3A2222',
  warningFill: '#382D14',
  free: '#1B3433',
  maybe: '#7D5A12',
  maybeMark: '#F5CF7A',
  maybeNumeral: '#FFF6E0',
  unavailable: '#C9C5F0',
  notAnswered: '#7C8594',
  count: ['#1A2427', '#1F4441', '#2A6A62', '#5DB3A4', '#A9E5D8'],
  onCount: ['#ECE9E1', '#ECE9E1', '#ECE9E1', '#14181F', '#14181F'],
  hover: 'rgba(236, 233, 225, 0.08)',
  pressed: 'rgba(20, 24, 31, 0.35)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { tile: 10, control: 14, card: 18, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const MOTION_MS = 120;
export const DOUBLE_TAP_MS = 350;

/** The widest that a column of forms, and a whole screen, may grow. */
export const COLUMN_WIDTH = 560;
export const PAGE_WIDTH = 1200;
