import { useTheme } from 'react-native-paper';
import { fonts } from './fonts';
import { dark, light } from './palette';

export type Colors = typeof light;

/** Paper lays these over its Material 3 defaults. */
export const THEMES = {
  light: { dark: false, fonts, colors: light },
  dark: { dark: true, fonts, colors: dark },
};

export const useColors = (): Colors => useTheme<typeof THEMES.light>().colors;

export { fonts, FONT_FILES } from './fonts';
export * from './tokens';
