import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { fonts, useColors, type Colors } from '../theme';

const TONES = {
  plain: 'onSurface',
  muted: 'onSurfaceVariant',
  accent: 'primary',
  positive: 'positive',
  negative: 'error',
} as const;
export type Tone = keyof typeof TONES;

export const toneColor = (colors: Colors, tone: Tone): string => colors[TONES[tone]];

export function toneOfAmount(amountMinor: number): Tone {
  if (amountMinor === 0) return 'muted';
  return amountMinor > 0 ? 'positive' : 'negative';
}

export interface TextProps extends NativeTextProps {
  variant?: `${Exclude<keyof typeof fonts, 'default'>}`;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Gives digits one width, so that amounts line up. */
  figures?: boolean;
}

export function Text({
  variant = 'bodyMedium',
  tone = 'plain',
  align,
  figures,
  style,
  ...props
}: TextProps): ReactElement {
  const color = toneColor(useColors(), tone);
  return (
    <NativeText
      {...props}
      style={[variants[variant], align && styles[align], figures && styles.figures, { color }, style]}
    />
  );
}

const variants = StyleSheet.create({ ...fonts });
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'] },
});
