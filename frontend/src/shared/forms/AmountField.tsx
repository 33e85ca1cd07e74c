import { retypeAmount } from '@fairpenny/core/money';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useFormat } from '../i18n/format';
import { fonts, radius, space, TOUCH_TARGET, useColors } from '../theme';
import { Column, Icon, Line, Tappable, Text } from '../ui';
import { amountText, readAmount } from './amount';
import { CurrencySheet } from './CurrencyRow';
import { FieldMessage } from './TextField';
import { useAutoFocus } from './useAutoFocus';
import type { FieldProps } from './useForm';

/** A phone's number pad has no operators. */
const OPERATORS = [
  ['+', 'plus'],
  ['−', 'minus'],
  ['×', 'times'],
  ['÷', 'dividedBy'],
] as const;
const IS_SUM = /\d\s*[-+−*×/÷]/;
const LONG_TEXT = 8;
/** Too many zeros to count without separators. */
const IS_LARGE = /\d{6}/;

interface AmountFieldProps extends FieldProps {
  label: string;
  currency: string;
  /** Without it, the currency is fixed. */
  onChangeCurrency?(currency: string): void;
  autoFocus?: boolean;
  onSubmitEditing?(): void;
  /** What the key above an iPhone's number pad says, where it does more than go on. */
  submitLabel?: string;
}

/** The large field that an editor opens on. It takes sums, and shows their result. */
export function AmountField({
  label,
  currency,
  onChangeCurrency,
  error,
  onBlur,
  autoFocus,
  submitLabel,
  ...input
}: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const field = useRef<TextInput>(null);
  const focusesAtOnce = useAutoFocus(field, autoFocus);
  const [focused, setFocused] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const result =
    IS_SUM.test(input.value) || IS_LARGE.test(input.value) ? readAmount(input.value, currency) : null;
  const shownError = focused && /[-+−*×/÷.,]$/.test(input.value) ? undefined : error;
  const restingBorder = focused ? colors.primary : colors.outlineVariant;

  function changeCurrency(next: string): void {
    input.onChangeText(retypeAmount(input.value, currency, next, format.locale));
    onChangeCurrency?.(next);
    onBlur?.();
  }

  function append(operator: string): void {
    if (input.value) input.onChangeText(input.value.replace(/[+−×÷]$/, '') + operator);
    field.current?.focus();
  }

  return (
    <Column gap="xs">
      <Column
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: shownError ? colors.error : restingBorder },
        ]}
      >
        <Line gap="sm" style={styles.entry}>
          <TextInput
            {...input}
            ref={field}
            autoFocus={focusesAtOnce}
            inputAccessoryViewButtonLabel={submitLabel ?? t('common.continue')}
            aria-label={label}
            inputMode="decimal"
            enterKeyHint="next"
            autoComplete="off"
            placeholder={amountText(0, currency)}
            placeholderTextColor={colors.outline}
            selectionColor={colors.primary}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              onBlur?.();
            }}
            style={[
              styles.input,
              input.value.length > LONG_TEXT && styles.smaller,
              { color: colors.onSurface },
            ]}
          />
          {onChangeCurrency ? (
            <Tappable
              aria-label={t('common.currencyIs', { currency })}
              onPress={() => setChoosing(true)}
              style={[styles.currency, { backgroundColor: colors.secondaryContainer }]}
            >
              <Text variant="titleMedium">{currency}</Text>
              <Icon name="chevron-down" size={18} />
            </Tappable>
          ) : (
            <Line style={styles.currency}>
              <Text variant="titleMedium" tone="muted">
                {currency}
              </Text>
            </Line>
          )}
        </Line>
        <Line wrap padX="xs">
          {OPERATORS.map(([sign, name]) => (
            <Tappable
              key={name}
              tabIndex={-1}
              aria-label={t(`common.${name}`)}
              onPress={() => append(sign)}
              style={styles.key}
            >
              <Text variant="titleLarge" tone="accent">
                {sign}
              </Text>
            </Tappable>
          ))}
          <Column padX="sm" style={styles.result}>
            {result !== null && (
              <Text variant="titleSmall" tone="muted" align="right" figures>
                {`=\u00a0${format.money(result, currency)}`}
              </Text>
            )}
          </Column>
        </Line>
      </Column>
      <FieldMessage error={shownError} />
      {choosing && (
        <CurrencySheet value={currency} onChange={changeCurrency} onClose={() => setChoosing(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2, borderRadius: radius.lg },
  entry: { paddingLeft: space.lg, paddingRight: space.md, paddingTop: space.sm },
  // The frame shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: 0,
    fontFamily: fonts.displaySmall.fontFamily,
    fontSize: 34,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  result: { flexGrow: 1 },
  smaller: { fontSize: 22 },
  currency: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  key: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
