import { Platform } from 'react-native';

export const colors = {
  page: '#F9FAFC',
  card: '#FFFFFF',
  /** Icons, spinners and outlines. Too light for text, or under it. */
  accentBright: '#FF3B4A',
  accent: '#D4313E',
  /** Text on the accent tints. */
  accentDeep: '#AA2731',
  accentTint: '#FFEBED',
  accentSoft: '#FFD8DB',
  onAccent: '#FFFFFF',
  heading: '#07090C',
  text: '#1E2226',
  body: '#464F5D',
  muted: '#637381',
  outline: '#212C3D',
  border: '#E9EAEB',
  fieldBorder: '#D5DAE0',
  track: '#EDF2F7',
  skeleton: '#E4E7EB',
  /** What the server puts behind a transparent photo. */
  photoGround: '#FFFFFF',
  /** The body in drawn tips. */
  figure: '#BCC7D3',
  success: '#078550',
  successTint: '#F0FFF5',
  warningTint: '#FFF4E5',
  infoTint: '#E5F3FF',
  money: '#801E25',
  onMoney: '#FFF1F2',
  onMoneyMuted: '#FFE2E5',
  scrim: 'rgba(7, 9, 12, 0.45)',
} as const;

/** Background and text pairs for status chips and notices. Each keeps a contrast of 4.5. */
export const tones = {
  neutral: { background: colors.track, text: colors.body },
  info: { background: colors.infoTint, text: colors.text },
  success: { background: colors.successTint, text: colors.success },
  warning: { background: colors.warningTint, text: colors.text },
  danger: { background: colors.accentTint, text: colors.accentDeep },
} as const;
export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { xs: 4, sm: 8, photo: 10, md: 12, lg: 16, sheet: 20, round: 999 } as const;

export const size = { touch: 44, button: 48, field: 52, maxContent: 640 } as const;

export const PHOTO_ASPECT = 3 / 4;

export const shadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.1)' } as const;

/** Keeps a layout from being mirrored on a phone set to Urdu. The browser page never is. */
export const leftToRight = Platform.OS === 'web' ? {} : ({ direction: 'ltr' } as const);

/** Laid over what a cut-out leaves out. Few garments are near both. */
export const CUTOUT_GROUNDS = ['#E81E9C', '#10C9A7'] as const;
