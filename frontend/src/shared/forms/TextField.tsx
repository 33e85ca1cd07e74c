import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TextInput as NativeInput } from 'react-native';
import { TextInput } from 'react-native-paper';
import type { TextInputProps } from 'react-native-paper';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import { Column, IconButton, Text, type Action } from '../ui';
import { useAutoFocus } from './useAutoFocus';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref' | 'right'> {
  label: string;
  error?: string;
  hint?: string;
  /** An icon button inside the field. */
  action?: Required<Action>;
  ref?: Ref<NativeInput>;
}

export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="bodySmall"
      tone={error ? 'negative' : 'muted'}
      style={styles.message}
    >
      {error ?? hint}
    </Text>
  );
}

export function TextField({
  label,
  error,
  hint,
  action,
  autoFocus,
  ref,
  ...input
}: TextFieldProps): ReactElement {
  const field = useRef<NativeInput>(null);
  useImperativeHandle(ref, () => field.current as NativeInput);
  const focusesAtOnce = useAutoFocus(field, autoFocus);
  const colors = useColors();
  return (
    <Column gap="xs">
      <View>
        <TextInput
          ref={field}
          autoFocus={focusesAtOnce}
          mode="outlined"
          label={label}
          accessibilityLabel={label}
          error={Boolean(error)}
          placeholderTextColor={colors.onSurfaceVariant}
          outlineStyle={styles.outline}
          contentStyle={[styles.content, action && styles.besideAction]}
          {...input}
        />
        {action && (
          <View style={styles.action}>
            <IconButton {...action} />
          </View>
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const action = {
    icon: shown ? 'eye-off-outline' : 'eye-outline',
    label: t(shown ? 'common.hideTyped' : 'common.showTyped'),
    onPress: () => setShown(!shown),
  } as const;
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      action={action}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.md },
  content: { minWidth: 0 },
  besideAction: { paddingRight: TOUCH_TARGET + space.sm },
  action: { position: 'absolute', right: space.xs, bottom: 2 },
  message: { paddingHorizontal: space.xs },
});
