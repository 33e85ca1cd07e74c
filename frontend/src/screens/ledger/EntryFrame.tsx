import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CATEGORY_ICONS } from '../../features/expenses/categories';
import type { Entry } from '../../features/ledger/entries';
import { useFormat } from '../../shared/i18n/format';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { space } from '../../shared/theme';
import { Column, Icon, IconTile, layoutStyles, Line, Tappable, Text, useIsRoomy } from '../../shared/ui';

const TILE = 38;

interface EntryFrameProps {
  entry: Entry;
  title: string;
  /** Beside the title. */
  label?: ReactNode;
  unsent?: boolean;
  /** The line under the title. */
  children: ReactNode;
  right: ReactNode;
}

/** A row of the ledger, which opens its expense or payment. */
export function EntryFrame({ entry, title, label, unsent, children, right }: EntryFrameProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  // Otherwise the icon moves into the date block, to leave room for words.
  const roomy = useIsRoomy();
  const icon = entry.kind === 'expense' ? CATEGORY_ICONS[entry.categoryId] : 'hand-coin-outline';
  const tone = entry.kind === 'expense' ? 'accent' : 'positive';

  function open(): void {
    if (entry.kind === 'expense')
      navigator.navigate('Expense', { groupId: entry.scopeId, expenseId: entry.id });
    else navigator.navigate('Payment', { groupId: entry.scopeId, paymentId: entry.id });
  }

  return (
    <Tappable onPress={open} style={styles.row}>
      <Column align="center" style={styles.date}>
        {roomy ? (
          <Text variant="labelSmall" tone="muted">
            {format.date(entry.date, { month: 'short' })}
          </Text>
        ) : (
          <Icon name={icon} size={18} tone={tone} />
        )}
        <Text variant="titleMedium" tone="muted" figures>
          {Number(entry.date.slice(-2))}
        </Text>
      </Column>
      {roomy &&
        (entry.kind === 'expense' ? (
          <IconTile name={icon} size={TILE} />
        ) : (
          <Column align="center" style={styles.bareIcon}>
            <Icon name={icon} size={24} tone={tone} />
          </Column>
        ))}
      <Column grow>
        <Line gap="xs">
          <Text variant="bodyLarge" numberOfLines={2} style={layoutStyles.shrink}>
            {title}
          </Text>
          {label ? <Column>{label}</Column> : null}
          {unsent && <Icon name="cloud-upload-outline" size={15} label={t('ledger.marks.unsent')} />}
        </Line>
        <Line wrap style={styles.details}>
          {children}
        </Line>
      </Column>
      <Column style={styles.end}>{right}</Column>
    </Tappable>
  );
}

export function Detail({ text }: { text: string }): ReactElement {
  return (
    <Text variant="bodySmall" tone="muted" style={layoutStyles.shrink}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: space.sm,
  },
  bareIcon: { width: TILE },
  date: { minWidth: 28 },
  details: { columnGap: 6, rowGap: 2 },
  end: { maxWidth: '45%' },
});
