import { today } from '@fairpenny/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../features/groups/queries';
import { usePlan } from '../../features/settling/queries';
import { recordPayment } from '../../features/settling/writes';
import { useFormat } from '../../shared/i18n/format';
import { LoadedScreen } from '../../shared/navigation/Screen';
import { useSession } from '../../shared/session/session';
import { Notice, notifyWithUndo } from '../../shared/ui';
import { PaymentEditor } from './PaymentEditor';
import { transferText } from './wording';

export function NewPaymentScreen({
  groupId,
  from,
  to,
}: {
  groupId: string;
  from?: string;
  to?: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useSession();
  const planned = usePlan(groupId).data?.find((line) => line.fromMemberId === from && line.toMemberId === to);

  return (
    <LoadedScreen read={useGroup(groupId)}>
      {(group) => {
        const others = group.members.filter((member) => member.id !== group.me.id);
        const other = others.find((member) => member.active) ?? others[0] ?? group.me;
        return (
          <PaymentEditor
            title={t('settling.newTitle')}
            group={group}
            notice={
              planned && (
                <Notice
                  text={t('settling.planned', {
                    line: transferText('pays', group, planned),
                    amount: format.money(planned.amountMinor, group.currency),
                  })}
                />
              )
            }
            initialValues={{
              amount: '',
              fromMemberId: from ?? group.me.id,
              toMemberId: to ?? other.id,
              date: today(),
              note: '',
            }}
            onSave={async (details) => {
              const payment = await recordPayment(store, group, details);
              notifyWithUndo(t('settling.recorded'), () =>
                store.edit((edit) => edit.remove('payments', [payment])),
              );
              return true;
            }}
          />
        );
      }}
    </LoadedScreen>
  );
}
