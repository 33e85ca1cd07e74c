import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { fonts, radius, space, TOUCH_TARGET, useColors } from '../../../shared/theme';
import { Line, Text } from '../../../shared/ui';
import type { PartFields } from './usePartFields';

interface PartInputProps {
  label: string;
  memberId: string;
  fields: PartFields;
  kind: keyof typeof WIDTHS;
}

/** Narrow enough to stay beside a name on the smallest phone. */
const WIDTHS = { exact: 104, percent: 88, shares: TOUCH_TARGET };
const DIGIT_WIDTH = 11;
const WIDEST = 132;

/** One person's amount, percentage or shares, at the end of their row. */
export function PartInput({ label, memberId, fields, kind }: PartInputProps): ReactElement {
  const { texts, problem } = fields;
  const value = texts[memberId] ?? '';
  const width = Math.min(Math.max(WIDTHS[kind], (value.length + 1) * DIGIT_WIDTH + space.sm), WIDEST);
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const unreadable = problem?.kind === 'unreadable' && problem.memberIds.includes(memberId);
  const restingBorder = focused ? colors.primary : colors.outline;
  return (
    <Line
      style={[
        styles.frame,
        focused && styles.focused,
        { width, borderColor: unreadable ? colors.error : restingBorder },
      ]}
    >
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => fields.setTexts({ ...texts, [memberId]: text })}
        onFocus={() => {
          setFocused(true);
          fields.setFocusedId(memberId);
        }}
        onBlur={() => setFocused(false)}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        placeholder="0"
        placeholderTextColor={colors.outline}
        selectionColor={colors.primary}
        style={[styles.input, kind === 'shares' && styles.centred, { color: colors.onSurface }]}
      />
      {kind === 'percent' && (
        <Text aria-hidden tone="muted" style={styles.unit}>
          %
        </Text>
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, padding: 1, borderRadius: radius.sm },
  focused: { borderWidth: 2, padding: 0 },
  // The frame shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    fontFamily: fonts.titleMedium.fontFamily,
    fontSize: fonts.titleMedium.fontSize,
    textAlign: 'right',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  centred: { textAlign: 'center', paddingHorizontal: 0 },
  unit: { paddingRight: space.sm },
});
