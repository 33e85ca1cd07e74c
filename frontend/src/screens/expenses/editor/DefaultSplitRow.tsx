import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../shared/session/session';
import { Card, SwitchRow, useAction } from '../../../shared/ui';
import type { ExpenseForm } from './useExpenseForm';

/** Makes the split on show the one that the group's new expenses start with. */
export function DefaultSplitRow({ form: { group, values, reading } }: { form: ExpenseForm }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const split = { splitMode: values.splitMode, shares: reading.split.parts };
  const everyone = group.members
    .filter(({ active }) => active)
    .map(({ id }) => ({ memberId: id, value: '1' }));
  // An equal split among all is stored as none, so that it takes in whoever joins later.
  const wanted = isEqual(split, { splitMode: 'equal', shares: everyone }) ? null : split;
  const save = useAction((on: boolean) =>
    store.edit((edit) => edit.save('groups', { ...group, defaultSplit: on ? wanted : null })),
  );
  const [hadDefault] = useState(group.defaultSplit !== null);

  if (split.splitMode === 'exact' || !(wanted || group.defaultSplit || hadDefault)) return null;
  return (
    <Card>
      <SwitchRow
        title={t('expenses.split.asDefault')}
        subtitle={t('expenses.split.asDefaultText')}
        checked={isEqual(group.defaultSplit, wanted)}
        disabled={reading.split.problem !== null}
        onChange={save.run}
      />
    </Card>
  );
}
