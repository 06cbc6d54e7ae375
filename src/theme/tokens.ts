// The app and the document page both read this file, so it imports nothing.

export type Scheme = 'dark' | 'light';

const dark = {
  canvas: '#141414',
  /** The ground of a document. */
  paper: '#141414',
  surface: '#242428',
  raised: '#3A3A3C',
  fill: 'rgba(118,118,128,0.2)',
  line: 'rgba(84,84,88,0.45)',
  scrim: 'rgba(0,0,0,0.6)',
  shadow: 'rgba(0,0,0,0.4)',
  ink: '#F2F2ED',
  soft: '#BCB8B0',
  faint: '#9F9C96',
  accent: '#4DA3FF',
  solid: '#0A6FE0',
  solidDanger: '#C9251C',
  onSolid: '#FFFFFF',
  danger: '#FF6961',
  green: '#30D158',
  teal: '#5AC8E0',
  amber: '#FFB340',
  violet: '#C58BF7',
  pink: '#FF7A9C',
  star: '#FFB340',
};

export type Tone = keyof typeof dark;
export type Colors = Readonly<Record<Tone, string>>;

const light: Colors = {
  canvas: '#F2F2F7',
  paper: '#FFFFFF',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  fill: 'rgba(120,120,128,0.12)',
  line: 'rgba(60,60,67,0.14)',
  scrim: 'rgba(0,0,0,0.35)',
  shadow: 'rgba(0,0,0,0.16)',
  ink: '#111113',
  soft: '#3C3C43',
  faint: '#636368',
  accent: '#0062CC',
  solid: '#0A6FE0',
  solidDanger: '#C9251C',
  onSolid: '#FFFFFF',
  danger: '#C9251C',
  green: '#1B7A34',
  teal: '#0A7187',
  amber: '#A05A00',
  violet: '#8238B5',
  pink: '#C2255C',
  star: '#CC8400',
};

export const schemes: Readonly<Record<Scheme, Colors>> = { dark, light };

/** A faint wash of a hex colour, to go behind an icon or a label of that colour. */
export function wash(color: string, opacity = 0.16): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 9, block: 12, card: 16, dialog: 24, sheet: 28, pill: 999 } as const;

export const size = {
  touch: 44,
  /** Content is centred in a column this wide on a tablet. */
  column: 720,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  sheet: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  bar: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  prose: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 26 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.7 },
  caption: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 17 },
  editor: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 22 },
} as const;

export const motion = {
  short: 150,
  long: 250,
  curve: [0.22, 1, 0.36, 1],
  pressedScale: 0.97,
} as const;
