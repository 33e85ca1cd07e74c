import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { fonts } from './fonts';
import { dark, light } from './palette';

export type Colors = MD3Theme['colors'] & typeof light;
export type Theme = MD3Theme & { colors: Colors };

const build = (base: MD3Theme, colors: typeof light): Theme => ({
  ...base,
  fonts,
  colors: { ...base.colors, ...colors },
});

export const THEMES = { light: build(MD3LightTheme, light), dark: build(MD3DarkTheme, dark) };

export const useColors = (): Colors => useTheme<Theme>().colors;

export { fonts, FONT_FILES } from './fonts';
export * from './tokens';
