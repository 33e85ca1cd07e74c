import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Line } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface RowContent {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  left?: ReactNode;
  right?: ReactNode;
  disabled?: boolean;
}

interface ListRowProps
  extends RowContent, Pick<TappableProps, 'role' | 'aria-checked' | 'aria-label' | 'onLongPress'> {
  /** The current choice, at the end of a row that opens a sheet. */
  value?: string;
  danger?: boolean;
  onPress?(): void;
}

/** A row that can be tapped ends in a chevron, unless `right` says otherwise. */
export function ListRow({
  title,
  subtitle,
  icon,
  left,
  value,
  right,
  danger,
  onPress,
  ...access
}: ListRowProps): ReactElement {
  const content = (
    <>
      {left ?? (icon && <Icon name={icon} tone={danger ? 'negative' : 'muted'} />)}
      <Line grow wrap={!value} justify="flex-end" style={styles.middle}>
        <Column style={value ? styles.label : styles.texts}>
          <Text variant="bodyLarge" tone={danger ? 'negative' : 'plain'} numberOfLines={3}>
            {title}
          </Text>
          {subtitle && typeof subtitle === 'string' ? (
            <Text variant="bodySmall" tone="muted">
              {subtitle}
            </Text>
          ) : (
            subtitle || null
          )}
        </Column>
        {value ? (
          <Text variant="titleSmall" align="right" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
        {right}
      </Line>
      {right === undefined && onPress && <Icon name="chevron-right" size={20} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} style={styles.row} {...access}>
      {content}
    </Tappable>
  );
}

interface ToggleProps extends RowContent {
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <Icon
      name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
      tone={checked ? 'accent' : 'muted'}
    />
  );
}

export function CheckRow({ checked, onChange, left, ...content }: ToggleProps): ReactElement {
  const start = (
    <>
      <CheckMark checked={checked} />
      {left}
    </>
  );
  return (
    <ListRow
      right={null}
      {...content}
      role="checkbox"
      aria-checked={checked}
      left={start}
      onPress={() => onChange(!checked)}
    />
  );
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({ checked, onChange, ...content }: ToggleProps): ReactElement {
  const colors = useColors();
  const track = checked
    ? ({ backgroundColor: colors.primary, borderColor: colors.primary, alignItems: 'flex-end' } as const)
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const toggle = (
    <View style={[styles.track, track]}>
      <View style={[styles.thumb, { backgroundColor: checked ? colors.onPrimary : colors.outline }]} />
    </View>
  );
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={checked}
      right={toggle}
      onPress={() => onChange(!checked)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { maxWidth: '55%' },
  value: { flex: 1, minWidth: 0 },
  // A large amount moves to a line of its own before it would crush the title.
  middle: { columnGap: space.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  track: { width: 48, padding: 2, borderWidth: 2, borderRadius: radius.full },
  thumb: { width: 20, height: 20, borderRadius: radius.full },
});
