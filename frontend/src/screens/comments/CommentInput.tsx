import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';
import type { TextInputKeyPressEvent, TextInputProps } from 'react-native';
import { fonts, space, TOUCH_TARGET, useColors } from '../../shared/theme';

interface InputProps extends TextInputProps {
  ref: Ref<TextInput>;
  /** What keys do at a computer, by name. On a touch screen Enter starts a new line. */
  shortcuts: Record<string, (() => void) | undefined>;
}

/** Grows with its text, up to six lines. */
export function CommentInput({ shortcuts, ...input }: InputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  function runShortcut(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    const shortcut = shortcuts[key ?? ''];
    if (!shortcut || shiftKey || isComposing || matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    shortcut();
  }

  return (
    <TextInput
      {...input}
      {...(Platform.OS === 'web' && { rows: 1, onKeyPress: runShortcut })}
      multiline
      aria-label={t('comments.comment')}
      placeholder={t('comments.placeholder')}
      placeholderTextColor={colors.onSurfaceVariant}
      style={[
        styles.input,
        {
          color: colors.onSurface,
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          outlineColor: colors.primary,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...fonts.bodyLarge,
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
    minHeight: TOUCH_TARGET,
    maxHeight: TOUCH_TARGET + 5 * fonts.bodyLarge.lineHeight,
    paddingTop: 10,
    paddingBottom: 10,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
  },
});
