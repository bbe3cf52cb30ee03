// The colours of LOOK.md, for the app, the console, hosted pages and mail alike.
const light = {
  ground: '#EEF3F4',
  surface: '#FFFFFF',
  subtle: '#E3EBED',
  border: '#D5E0E2',
  text: '#10262B',
  muted: '#4C646A',
  accent: '#0A6670',
  onAccent: '#FFFFFF',
  accentTint: '#DCEEF0',
  success: '#1B6B3D',
  successTint: '#E0F2E7',
  warning: '#80500A',
  warningTint: '#FBF0D9',
  danger: '#AE2A22',
  dangerTint: '#FBE6E3',
  scrim: '#06141780',
};

export type Palette = typeof light;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ground: '#0B1416',
  surface: '#142124',
  subtle: '#1D2E32',
  border: '#283C41',
  text: '#E6F0F1',
  muted: '#9BB1B6',
  accent: '#5CC8CF',
  onAccent: '#062326',
  accentTint: '#153A3F',
  success: '#74D19B',
  successTint: '#14321F',
  warning: '#EFBF68',
  warningTint: '#372A10',
  danger: '#FF9A8F',
  dangerTint: '#3E1B18',
  scrim: '#000000A6',
};

export const palettes: Record<Scheme, Palette> = { light, dark };
