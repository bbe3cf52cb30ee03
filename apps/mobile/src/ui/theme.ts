import { type Palette, palettes, type Scheme } from '@multipush/client/theme';
import { type ImageStyle, StyleSheet, type TextStyle, useColorScheme, type ViewStyle } from 'react-native';
import { useSettings } from '../state/settings.ts';

export function useScheme(): Scheme {
  const chosen = useSettings((settings) => settings.theme);
  const ofSystem = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosen === 'system' ? ofSystem : chosen;
}

export const useColors = () => palettes[useScheme()];

/** Makes a hook for a style sheet that follows the theme. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Palette, scheme: Scheme) => Styles,
) {
  const sheetOf = (scheme: Scheme) => StyleSheet.create(build(palettes[scheme], scheme));
  const sheets = { light: sheetOf('light'), dark: sheetOf('dark') };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
