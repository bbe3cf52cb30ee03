import type { Palette } from '@multipush/render/palette';

export { type Palette, palettes, type Scheme } from '@multipush/render/palette';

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
