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

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** A colour and the tint on which it stays legible. */
export const toneColors = (palette: Palette, tone: Tone) =>
  tone === 'neutral'
    ? { color: palette.muted, tint: palette.subtle }
    : { color: palette[tone], tint: palette[`${tone}Tint`] };

export const typeScale = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export const monospace = 'ui-monospace, SFMono-Regular, Menlo, Consolas, monospace';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 6, control: 10, group: 12 } as const;
export const size = { icon: 20, tile: 36, target: 44, column: 640 } as const;
export const floatingShadow = '0 8px 28px rgba(0, 0, 0, 0.22)';
