import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '../../../features/groups/names';
import { Avatar, Card, Column, Icon, ListRow, Segments, Sheet } from '../../../shared/ui';
import { PartInput } from './PartInput';
import { PartsFooter } from './PartsFooter';
import type { ExpenseForm } from './useExpenseForm';
import { usePartFields } from './usePartFields';

interface PayerSheetProps {
  title: string;
  form: ExpenseForm;
  onClose(): void;
}

export function PayerSheet({ title, form, onClose }: PayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { group, people, values, reading } = form;
  const fields = usePartFields(form, 'payers');
  const several = typeof values.paidBy !== 'string';
  const firstPayerId = reading.payers.parts[0]?.memberId ?? group.me.id;

  const rows = people.map((member) => {
    const person = { title: nameOf(group, member.id), left: <Avatar person={member} /> };
    const chosen = member.id === values.paidBy;
    return several ? (
      <ListRow
        key={member.id}
        {...person}
        right={
          <PartInput kind="exact" label={`${title} ${member.name}`} memberId={member.id} fields={fields} />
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
          form.set({ paidBy: member.id });
          onClose();
        }}
      />
    );
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={several && <PartsFooter form={form} fields={fields} onClose={onClose} />}
    >
      <Segments
        label={t('expenses.payers.howMany')}
        options={(['one', 'several'] as const).map((value) => ({
          value,
          label: t(`expenses.payers.${value}`),
        }))}
        value={several ? 'several' : 'one'}
        onChange={(mode) => form.set({ paidBy: mode === 'one' ? firstPayerId : fields.texts })}
      />
      <Column role={several ? 'group' : 'radiogroup'} aria-label={title}>
        <Card>{rows}</Card>
      </Column>
    </Sheet>
  );
}
