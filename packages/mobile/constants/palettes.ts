/** Each tone is a colour for text and fills, and has a pale ground named `<tone>Tint`. */
export const tones = [
  'neutral',
  'brand',
  'good',
  'caution',
  'danger',
  'note',
  'male',
  'female',
] as const;
export type Tone = (typeof tones)[number];

const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  line: '#E2E8F0',
  outline: '#78879D',
  scrim: 'rgba(15, 23, 42, 0.4)',

  text: '#1E293B',
  secondary: '#475569',
  faint: '#58687F',
  onSolid: '#FFFFFF',

  neutral: '#475569',
  neutralTint: '#EAEFF5',
  brand: '#0F766E',
  brandTint: '#D9F7F0',
  good: '#047857',
  goodTint: '#D1FAE5',
  caution: '#AB4E08',
  cautionTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  note: '#7C3AED',
  noteTint: '#EDE9FE',
  male: '#215CE0',
  maleTint: '#EAF2FF',
  female: '#BE123C',
  femaleTint: '#FFE4E6',

  court: '#15735B',
  courtSurround: '#0F5645',
  courtLine: '#FFFFFF',
  courtMark: '#FEF08A',

  chartBar: '#0F766E',
  chartBarMuted: '#4FA198',

  mapLand: '#F2F5EA',
  mapWater: '#CBE3F4',
};
export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  inset: '#334155',
  line: '#334155',
  outline: '#8796AC',
  scrim: 'rgba(0, 0, 0, 0.6)',

  text: '#F8FAFC',
  secondary: '#CBD5E1',
  faint: '#A8B5C7',
  onSolid: '#0F172A',

  neutral: '#CBD5E1',
  neutralTint: '#334155',
  brand: '#2DD4BF',
  brandTint: '#134846',
  good: '#34D399',
  goodTint: '#0B4839',
  caution: '#FBBF24',
  cautionTint: '#513415',
  danger: '#FCA5A5',
  dangerTint: '#5F2126',
  note: '#C4B5FD',
  noteTint: '#3D2C73',
  male: '#93C5FD',
  maleTint: '#1E3A6B',
  female: '#FDA4AF',
  femaleTint: '#5E1F37',

  court: '#145C4A',
  courtSurround: '#0C3D32',
  courtLine: '#E2E8F0',
  courtMark: '#FEF08A',

  chartBar: '#2DD4BF',
  chartBarMuted: '#1C857D',

  mapLand: '#1B3038',
  mapWater: '#0A1424',
};

export const palettes = { light, dark };

/** Colours that are the same in both themes: a scanner needs dark on white, and levels are learnt by colour. */
export const fixedColors = {
  white: '#FFFFFF',
  ink: '#0F172A',
  levels: ['#475569', '#B45309', '#047857', '#7C3AED', '#DC2626'],
};
