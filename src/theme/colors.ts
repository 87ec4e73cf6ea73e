export const LIGHT_COLORS = {
  primary: '#1976d2',
  onPrimary: '#ffffff',
  primaryMuted: '#97c1eb',
  destructive: '#c62828',
  background: '#f5f5f5',
  card: '#ffffff',
  input: '#f5f5f5',
  nestedHeader: '#1976d2',
  text: '#212121',
  secondaryText: '#666666',
  border: '#e0e0e0',
  switchTrack: '#949494',
  accent: '#1565c0',
  accentTint: '#e3f0fc',
  warning: '#8a5300',
  warningTint: '#fff3dc',
  teal: '#00695c',
  tealTint: '#dff3f1',
  success: '#256d2a',
  successTint: '#e6f4e7',
  error: '#c62828',
  errorTint: '#fdecea',
  neutral: '#5f6368',
  neutralTint: '#ececec',
  toast: '#323232',
  toastAction: '#90caf9',
  scrim: 'rgba(0, 0, 0, 0.48)',
  // The same in both themes, for QR codes, the camera and the photo viewer.
  fixedBlack: '#000000',
  fixedWhite: '#ffffff',
};

export type Palette = typeof LIGHT_COLORS;
export type ColorName = keyof Palette;

export const DARK_COLORS: Palette = {
  ...LIGHT_COLORS,
  primaryMuted: '#1c466f',
  background: '#121212',
  card: '#1e1e1e',
  input: '#2c2c2c',
  nestedHeader: '#1e1e1e',
  text: '#ececec',
  secondaryText: '#a8a8a8',
  border: '#383838',
  switchTrack: '#6b6b6b',
  accent: '#90caf9',
  accentTint: '#16304a',
  warning: '#ffc166',
  warningTint: '#3b2c10',
  teal: '#6fd1c4',
  tealTint: '#12332f',
  success: '#81c784',
  successTint: '#1b3320',
  error: '#ff8a80',
  errorTint: '#3d1f1d',
  neutral: '#b5b5b5',
  neutralTint: '#303030',
  toast: '#424242',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

/** A text colour with a matching background, such as `warning` on `warningTint`. */
export const TONES = [
  'accent',
  'warning',
  'teal',
  'success',
  'error',
  'neutral',
] as const;

export type Tone = (typeof TONES)[number];
