export const LIGHT_COLORS = {
  background: '#FFFFFF',
  card: '#F7F6F2',
  surface: '#EFEEE8',
  text: '#1B1C19',
  muted: '#5F625B',
  border: '#DAD9D1',
  /** The edge of a control, which needs a 3:1 contrast. */
  outline: '#85887F',
  primary: '#17543A',
  'on-primary': '#FFFFFF',
  selected: '#DCEBE1',
  /** Dialogs, sheets and toasts. */
  raised: '#FFFFFF',
  success: '#14603A',
  'success-fill': '#DDF3E4',
  warning: '#7A4A00',
  'warning-fill': '#FDEFD0',
  error: '#A4231C',
  'error-fill': '#FCE6E3',
  info: '#1B4C8C',
  'info-fill': '#E2EDFB',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

export const DARK_COLORS: Colors = {
  background: '#131512',
  card: '#1B1E19',
  surface: '#252922',
  text: '#ECEBE3',
  muted: '#A6A99F',
  border: '#383C34',
  outline: '#74786E',
  primary: '#9FD3B2',
  'on-primary': '#0F2419',
  selected: '#22382B',
  raised: '#171A15',
  success: '#9BDDB2',
  'success-fill': '#193424',
  warning: '#F3C97B',
  'warning-fill': '#3A2C10',
  error: '#FFB2A9',
  'error-fill': '#421D19',
  info: '#A9CAF7',
  'info-fill': '#192C45',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error' | 'info';

export const TONE_ROLES: Record<Tone, { fill: ColorRole; foreground: ColorRole }> = {
  neutral: { fill: 'surface', foreground: 'muted' },
  primary: { fill: 'selected', foreground: 'primary' },
  success: { fill: 'success-fill', foreground: 'success' },
  warning: { fill: 'warning-fill', foreground: 'warning' },
  error: { fill: 'error-fill', foreground: 'error' },
  info: { fill: 'info-fill', foreground: 'info' },
};
