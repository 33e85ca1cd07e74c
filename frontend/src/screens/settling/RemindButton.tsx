import type { Transfer } from '@fairpenny/core/settling';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../features/groups/queries';
import { useFormat } from '../../shared/i18n/format';
import { useSession } from '../../shared/session/session';
import { Button, notify, useAction } from '../../shared/ui';

/** Offered to the creditor, when the debtor has the app. */
export function RemindButton({ group, transfer }: { group: Group; transfer: Transfer }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { notifications } = useSession();
  const { userId, name = '' } = group.members.find((member) => member.id === transfer.fromMemberId) ?? {};
  const remind = useAction(async (debtorId: string) => {
    const body = t('settling.reminder', {
      name: group.me.name,
      amount: format.money(transfer.amountMinor, group.currency),
    });
    await notifications.send(debtorId, { title: group.name, body, path: `/groups/${group.id}/settle` });
    notify(t('settling.reminded', { name }));
  });

  if (!userId || transfer.toMemberId !== group.me.id) return null;
  return (
    <Button kind="text" label={t('settling.remind')} busy={remind.busy} onPress={() => remind.run(userId)} />
  );
}
