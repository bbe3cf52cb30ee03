import { colorsTuple, createTheme, type CSSVariablesResolver, rem, type VariantColorsResolver } from '@mantine/core';
import { floatingShadow, monospace, type Palette, palettes, radius, space, typeScale } from '@multipush/client/theme';

const TONES = ['neutral', 'accent', 'success', 'warning', 'danger'];
const { light, dark } = palettes;
const { title, heading, body, secondary, caption } = typeScale;

const sizes = Object.entries({ xs: caption, sm: secondary, md: body, lg: heading, xl: title });
const typeOf = ({ fontSize, lineHeight }: { fontSize: number; lineHeight: number }) => ({
  fontSize: rem(fontSize),
  lineHeight: String(lineHeight / fontSize),
});

/** A component's `color` is one of our tones. */
const variantColorResolver: VariantColorsResolver = ({ color = 'accent', variant }) => {
  const [ink, tint] = [`var(--${color})`, `var(--${color}Tint)`];
  const border = '1px solid transparent';
  const deeper = (fill: string) => `color-mix(in srgb, ${fill}, var(--text) 8%)`;
  if (variant === 'filled') return { background: ink, hover: deeper(ink), color: 'var(--onAccent)', border };
  if (variant === 'light') return { background: tint, hover: deeper(tint), color: ink, border };
  if (variant === 'default')
    return { background: 'var(--surface)', hover: 'var(--subtle)', color: 'var(--text)', border: 'var(--hairline)' };
  return { background: 'transparent', hover: tint, color: ink, border };
};

export const theme = createTheme({
  primaryColor: 'accent',
  black: light.text,
  colors: {
    ...Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(`var(--${tone})`)])),
    // Mantine draws its own parts from these two ramps.
    gray: [
      light.ground,
      light.subtle,
      light.subtle,
      light.border,
      light.border,
      light.muted,
      light.muted,
      light.muted,
      light.text,
      light.text,
    ],
    dark: [
      dark.text,
      dark.muted,
      dark.muted,
      dark.muted,
      dark.border,
      dark.border,
      dark.subtle,
      dark.surface,
      dark.ground,
      dark.ground,
    ],
  },
  variantColorResolver,
  fontFamily: "system-ui, 'PingFang SC', 'Microsoft YaHei', 'Noto Sans CJK SC', sans-serif",
  fontFamilyMonospace: monospace,
  fontSizes: Object.fromEntries(sizes.map(([name, size]) => [name, typeOf(size).fontSize])),
  lineHeights: Object.fromEntries(sizes.map(([name, size]) => [name, typeOf(size).lineHeight])),
  headings: {
    fontWeight: heading.fontWeight,
    sizes: { h1: { ...typeOf(title), fontWeight: title.fontWeight }, h2: typeOf(heading), h3: typeOf(body) },
  },
  spacing: Object.fromEntries(Object.entries(space).map(([name, size]) => [name, rem(size)])),
  radius: { sm: rem(radius.badge), md: rem(radius.control), lg: rem(radius.group) },
  shadows: { xl: floatingShadow },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Badge: { defaultProps: { variant: 'light', radius: 'sm' } },
    Chip: { defaultProps: { radius: 'md' } },
    Group: { defaultProps: { gap: 'sm' } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
    Menu: { defaultProps: { shadow: 'xl', withInitialFocusPlaceholder: false, transitionProps: { duration: 0 } } },
    Modal: { defaultProps: { radius: 'lg', padding: 'lg', xOffset: 8, transitionProps: { duration: 0 } } },
    Paper: { defaultProps: { radius: 'lg' } },
    SegmentedControl: { defaultProps: { withItemsBorders: false, transitionDuration: 0 } },
    Tooltip: { defaultProps: { openDelay: 400, fz: 'xs' } },
  },
});

const variablesOf = (palette: Palette) => ({
  ...Object.fromEntries(Object.entries(palette).map(([role, color]) => [`--${role}`, color])),
  '--neutral': palette.muted,
  '--neutralTint': palette.subtle,
  '--hairline': `1px solid ${palette.border}`,
  '--mantine-color-error': palette.danger,
  '--mantine-color-placeholder': palette.muted,
  '--mantine-color-disabled-color': `${palette.muted}99`,
  '--mantine-primary-color-contrast': palette.onAccent,
});

/** Each role of the palette is a variable of its own name, such as `--accentTint`. */
export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesOf(light),
  dark: variablesOf(dark),
});
