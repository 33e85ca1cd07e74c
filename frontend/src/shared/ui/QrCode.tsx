import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../theme';
import { lazy } from './lazy';

const Code = lazy(() => import('react-native-qrcode-svg'));

const SIZE = 216;

/** Always dark on light with a quiet margin, at error correction level M, which bank apps require. */
export function QrCode({ value, label }: { value: string; label: string }): ReactElement {
  const { paper, ink } = useColors();
  return (
    <View accessible role="img" aria-label={label} style={[styles.margin, { backgroundColor: paper }]}>
      <Code value={value} size={SIZE} ecl="M" color={ink} backgroundColor={paper} />
    </View>
  );
}

const side = SIZE + 2 * space.xl;
const styles = StyleSheet.create({
  margin: { alignSelf: 'center', width: side, height: side, padding: space.xl, borderRadius: radius.lg },
});
