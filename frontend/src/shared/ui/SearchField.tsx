import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, radius, space, TOUCH_TARGET, useColors } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface, backgroundColor: colors.surfaceVariant }]}
      />
      <View style={styles.lens}>
        <Icon name="magnify" />
      </View>
      {input.value ? (
        <View style={styles.clear}>
          <IconButton icon="close" label={t('common.clear')} onPress={() => input.onChangeText('')} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    ...fonts.default,
    fontSize: 16,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: TOUCH_TARGET,
    borderRadius: radius.md,
  },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
