export const colors = {
  primary: '#1B7D2C',
  primaryTint: '#E7F6EC',
  primaryMint: '#D4EFDC',
  primaryDark: '#0E3D22',
  background: '#F7FBF8',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F3F4',
  border: '#E6E8EC',
  inputBorder: '#8A9099',
  text: '#0B1D2A',
  textSecondary: '#5F6368',
  textOnColor: '#FFFFFF',
  danger: '#C62828',
  backdrop: 'rgba(11, 29, 42, 0.5)',
  overlayOnColor: 'rgba(255, 255, 255, 0.2)',
} as const;

export const tones = {
  green: { foreground: colors.primary, background: colors.primaryTint },
  blue: { foreground: '#1D4ED8', background: '#E8F1FE' },
  red: { foreground: colors.danger, background: '#FDECEC' },
  orange: { foreground: '#B93D0B', background: '#FFF1E0' },
  purple: { foreground: '#6D28D9', background: '#F1E9FF' },
  teal: { foreground: '#0F766E', background: '#E0F5F2' },
  amber: { foreground: '#92400E', background: '#FEF3C7' },
  neutral: { foreground: colors.textSecondary, background: colors.surfaceMuted },
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  police: ['#2563EB', '#1E3FAE'],
  fire: ['#CC4A0A', '#9A3412'],
  ambulance: ['#D93030', '#A31B1B'],
  brand: [colors.primary, colors.primaryDark],
} as const;

const CATEGORY_TONES: Partial<Record<string, Tone>> = {
  police: 'blue',
  traffic_police: 'blue',
  fire: 'orange',
  disaster: 'orange',
  ambulance: 'red',
  hospital: 'red',
  health_post: 'red',
  health_helpline: 'red',
  blood_bank: 'red',
  electricity: 'amber',
  water: 'teal',
  telecom: 'teal',
  tourism: 'teal',
  ward_office: 'green',
  municipality: 'green',
  rural_municipality: 'green',
  administration: 'green',
  child_protection: 'purple',
  women_protection: 'purple',
};

export function getCategoryTone(categoryId: string): Tone {
  return CATEGORY_TONES[categoryId] ?? 'neutral';
}

export const radii = { card: 18, tile: 16, button: 14, input: 12, sheet: 24, round: 999 } as const;

export const spacing = { screenEdge: 16, betweenCards: 10 } as const;

export const MIN_TARGET_SIZE = 48;

export const shadows = {
  card: '0 3px 10px rgba(11, 29, 42, 0.06)',
  raised: '0 4px 10px rgba(11, 29, 42, 0.16)',
} as const;

/** One family a weight, because Android ignores `fontWeight` for a font loaded by name. */
export const fonts = {
  regular: 'Mukta_400Regular',
  semiBold: 'Mukta_600SemiBold',
  extraBold: 'Mukta_800ExtraBold',
} as const;

type TextStyle = { fontFamily: string; fontSize: number; lineHeight: number };

/** A line height under 1.5 times the size clips Devanagari vowel signs. */
function createTextStyle(fontFamily: string, fontSize: number): TextStyle {
  return { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * 1.5) };
}

export const textStyles = {
  hero: createTextStyle(fonts.extraBold, 54),
  display: createTextStyle(fonts.extraBold, 36),
  title: createTextStyle(fonts.extraBold, 22),
  section: createTextStyle(fonts.extraBold, 19),
  button: createTextStyle(fonts.extraBold, 17),
  rowTitle: createTextStyle(fonts.semiBold, 17),
  bodyStrong: createTextStyle(fonts.semiBold, 16),
  body: createTextStyle(fonts.regular, 16),
  captionStrong: createTextStyle(fonts.semiBold, 14),
  caption: createTextStyle(fonts.regular, 14),
} as const;

export type TextVariant = keyof typeof textStyles;
