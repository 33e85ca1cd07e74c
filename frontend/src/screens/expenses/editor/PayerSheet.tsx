import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '../../../features/groups/names';
import { Avatar, Card, Column, Icon, ListRow, Segments, Sheet } from '../../../shared/ui';
import { PartInput } from './PartInput';
import { PartsFooter } from './PartsFooter';
import type { ExpenseForm } from './useExpenseForm';
import type { ExpenseValues } from './values';

interface PayerSheetProps {
  title: string;
  form: ExpenseForm;
  onClose(): void;
}

export function PayerSheet({ title, form, onClose }: PayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { group, people, values, reading } = form;
  const texts = typeof values.paidBy === 'string' ? null : values.paidBy;
  const setPaidBy = (paidBy: ExpenseValues['paidBy']): void => form.set({ paidBy });

  const rows = people.map((member) => {
    const person = { title: nameOf(group, member.id), left: <Avatar person={member} /> };
    const chosen = member.id === values.paidBy;
    return texts ? (
      <ListRow
        key={member.id}
        {...person}
        right={
          <PartInput
            kind="exact"
            label={`${title} ${member.name}`}
            memberId={member.id}
            texts={texts}
            onChange={setPaidBy}
            problem={reading.payers.problem}
          />
        }
      />
    ) : (
      <ListRow
        key={member.id}
        {...person}
        role="radio"
        aria-checked={chosen}
        right={chosen && <Icon name="check" tone="accent" />}
        onPress={() => {
          setPaidBy(member.id);
          onClose();
        }}
      />
    );
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        texts && <PartsFooter form={form} of="payers" texts={texts} onChange={setPaidBy} onClose={onClose} />
      }
    >
      <Segments
        label={t('expenses.payers.howMany')}
        options={(['one', 'several'] as const).map((value) => ({
          value,
          label: t(`expenses.payers.${value}`),
        }))}
        value={texts ? 'several' : 'one'}
        onChange={(mode) =>
          setPaidBy(mode === 'one' ? (reading.payers.parts[0]?.memberId ?? group.me.id) : (texts ?? {}))
        }
      />
      <Column role={texts ? 'group' : 'radiogroup'} aria-label={title}>
        <Card>{rows}</Card>
      </Column>
    </Sheet>
  );
}
