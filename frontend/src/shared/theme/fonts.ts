import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Platform } from 'react-native';
import type { MD3Theme } from 'react-native-paper';
import Icons from '../../../assets/icons.ttf';

export const FONT_FILES = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, Icons };

// Each file is its own family with one weight. A phone finds other scripts' glyphs by itself; a browser is told.
const face = (name: keyof typeof FONT_FILES) =>
  ({
    fontFamily: Platform.select({ web: `${name}, system-ui, sans-serif`, default: name }),
    fontWeight: '400',
    letterSpacing: 0,
  }) as const;

const regular = face('Figtree_400Regular');
const semiBold = face('Figtree_600SemiBold');
const bold = face('Figtree_700Bold');

export const fonts: MD3Theme['fonts'] = {
  default: regular,
  displayLarge: { ...bold, fontSize: 48, lineHeight: 56 },
  displayMedium: { ...bold, fontSize: 40, lineHeight: 48 },
  displaySmall: { ...bold, fontSize: 34, lineHeight: 42 },
  headlineLarge: { ...bold, fontSize: 30, lineHeight: 38 },
  headlineMedium: { ...bold, fontSize: 26, lineHeight: 32 },
  headlineSmall: { ...bold, fontSize: 22, lineHeight: 28 },
  titleLarge: { ...bold, fontSize: 19, lineHeight: 24 },
  titleMedium: { ...semiBold, fontSize: 16, lineHeight: 22 },
  titleSmall: { ...semiBold, fontSize: 15, lineHeight: 20 },
  labelLarge: { ...semiBold, fontSize: 15, lineHeight: 20 },
  labelMedium: { ...semiBold, fontSize: 13, lineHeight: 18 },
  labelSmall: { ...semiBold, fontSize: 11, lineHeight: 14 },
  bodyLarge: { ...regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { ...regular, fontSize: 14, lineHeight: 20 },
  bodySmall: { ...regular, fontSize: 13, lineHeight: 18 },
};
