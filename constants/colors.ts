/** Material 3 colour roles. Components use these roles, never hex values. */
const LIGHT_COLORS = {
  background: '#F6F1E7',
  surfaceContainerLow: '#FFFDF8',
  surfaceContainer: '#EFE8DA',
  surfaceVariant: '#E8E0D0',
  onSurface: '#25211B',
  onSurfaceVariant: '#615949',
  outline: '#867C6A',
  outlineVariant: '#DED5C3',
  primary: '#54448F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8E2F6',
  onPrimaryContainer: '#2F2361',
  tertiary: '#7D5700',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#F7E6BD',
  onTertiaryContainer: '#4C3500',
  success: '#2F6B45',
  onSuccess: '#FFFFFF',
  successContainer: '#DAEBD8',
  onSuccessContainer: '#174228',
  error: '#A5312A',
  onError: '#FFFFFF',
  errorContainer: '#F9DFD9',
  onErrorContainer: '#661712',
  inverseSurface: '#2E2A24',
  inverseOnSurface: '#F6F1E7',
  inversePrimary: '#CBBEF7',
  scrim: 'rgba(37, 33, 27, 0.5)',
  shadow: 'rgba(37, 33, 27, 0.24)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#171614',
  surfaceContainerLow: '#22201D',
  surfaceContainer: '#2A2824',
  surfaceVariant: '#33302B',
  onSurface: '#EDE6D8',
  onSurfaceVariant: '#B5AD9C',
  outline: '#8B8474',
  outlineVariant: '#3A3731',
  primary: '#CBBEF7',
  onPrimary: '#2B1F5C',
  primaryContainer: '#383156',
  onPrimaryContainer: '#E4DCFF',
  tertiary: '#E9C474',
  onTertiary: '#3D2B00',
  tertiaryContainer: '#463815',
  onTertiaryContainer: '#F7E1AD',
  success: '#93CFA3',
  onSuccess: '#0E3319',
  successContainer: '#24402C',
  onSuccessContainer: '#C6E9CD',
  error: '#F5ABA1',
  onError: '#55100C',
  errorContainer: '#52231F',
  onErrorContainer: '#FBD9D3',
  inverseSurface: '#EDE6D8',
  inverseOnSurface: '#25211B',
  inversePrimary: '#54448F',
  scrim: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Tinted surfaces: `primary` is for what is due, `tertiary` for snooze and notices. */
export const TONES = {
  primary: { background: 'primaryContainer', text: 'onPrimaryContainer', icon: 'primary' },
  tertiary: { background: 'tertiaryContainer', text: 'onTertiaryContainer', icon: 'tertiary' },
  success: { background: 'successContainer', text: 'onSuccessContainer', icon: 'success' },
  error: { background: 'errorContainer', text: 'onErrorContainer', icon: 'error' },
  neutral: { background: 'surfaceContainer', text: 'onSurfaceVariant', icon: 'onSurfaceVariant' },
} as const satisfies Record<string, Record<'background' | 'text' | 'icon', ColorRole>>;

export type Tone = keyof typeof TONES;
