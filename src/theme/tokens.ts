/** The design tokens. Tailwind, SVG and icon props all read this file. */

export const colors = {
  transparent: 'transparent',
  page: '#000000',
  card: '#111111',
  row: '#181818',
  footer: '#0A0A0A',
  divider: '#222222',
  control: '#333333',
  track: '#2A2733',
  hero: '#110C1B',
  heroBorder: '#4B2F78',
  action: '#8B3DFF',
  destructive: '#D32F2F',
  primary: '#FFFFFF',
  secondary: '#9CA3AF',
  inverse: '#000000',
  violet: '#B98AFF',
  gold: '#E0B566',
  positive: '#3CCF7A',
  negative: '#FF8A8A',
};

export const positionColors: Record<string, string> = {
  QB: '#FF6B93',
  RB: '#2ED3B7',
  WR: '#62AEFF',
  TE: '#FFAE58',
  PICK: '#A8B0BD',
  C: '#FFAE58',
  '1B': '#FF6B93',
  '2B': '#F2DC5D',
  '3B': '#E58CFF',
  SS: '#9BE15D',
  OF: '#2ED3B7',
  DH: '#D9B99B',
  SP: '#62AEFF',
  RP: '#A9A4FF',
};

/** One family per weight, named by its PostScript name on both platforms. */
export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  number: 'BarlowCondensed-Bold',
  headline: 'BarlowCondensed-ExtraBoldItalic',
};

export const GUTTER = 20;
export const MAX_FONT_SCALE = 1.3;
