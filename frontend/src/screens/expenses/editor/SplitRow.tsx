import { Decimal, toTypedDecimal } from '@fairpenny/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { nameOf } from '../../../features/groups/names';
import type { GroupMember } from '../../../features/groups/queries';
import { useFormat } from '../../../shared/i18n/format';
import { space } from '../../../shared/theme';
import { Avatar, CheckRow, IconButton, Line, ListRow, Money } from '../../../shared/ui';
import { PartInput } from './PartInput';
import type { ExpenseForm } from './useExpenseForm';
import type { PartFields } from './usePartFields';

interface SplitRowProps {
  form: ExpenseForm;
  member: GroupMember;
  /** In the expense's currency. Missing while it cannot be told. */
  shareMinor: number | undefined;
  fields: PartFields;
}

export function SplitRow({ form, member, shareMinor, fields }: SplitRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { splitMode, currency } = form.values;
  const { parts } = form.reading.split;
  const { texts } = fields;
  const { id, name } = member;
  const person = { title: nameOf(form.group, id), left: <Avatar person={member} size={32} /> };
  const setText = (text: string): void => fields.setTexts({ ...texts, [id]: text });

  if (splitMode === 'equal') {
    return (
      <CheckRow
        {...person}
        checked={Boolean(texts[id])}
        onChange={(checked) => setText(checked ? '1' : '')}
        right={shareMinor !== undefined && <Money amountMinor={shareMinor} currency={currency} />}
      />
    );
  }

  function step(by: number): void {
    const next = Decimal(parts.find((part) => part.memberId === id)?.value ?? 0).plus(by);
    setText(next.gt(0) ? toTypedDecimal(next.toString(), format.locale) : '');
  }
  const input = (
    <PartInput
      kind={splitMode}
      label={t(`expenses.split.inputs.${splitMode}`, { name })}
      memberId={id}
      fields={fields}
    />
  );
  const stepper = (
    <Line style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('expenses.split.fewer', { name })}
        disabled={!texts[id]}
        onPress={() => step(-1)}
      />
      {input}
      <IconButton icon="plus" label={t('expenses.split.more', { name })} onPress={() => step(1)} />
    </Line>
  );
  return (
    <ListRow
      {...person}
      subtitle={splitMode !== 'exact' && shareMinor !== undefined && format.money(shareMinor, currency)}
      right={splitMode === 'shares' ? stepper : input}
    />
  );
}

// The buttons bring their own room around their icons.
const styles = StyleSheet.create({ stepper: { marginHorizontal: -space.md } });
