import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../features/groups/queries';
import { usePayment, type Payment } from '../../features/settling/queries';
import type { PaymentDetails } from '../../features/settling/writes';
import { amountText } from '../../shared/forms';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { useSession } from '../../shared/session/session';
import type { Edit } from '../../shared/store/edit';
import { removeWithUndo } from '../../shared/store/removeWithUndo';
import { Notice, useAction } from '../../shared/ui';
import { ChangedNotice } from '../activity/ChangedNotice';
import { confirmConsequences } from './confirmConsequences';
import { DuplicateNotices } from './DuplicateNotices';
import { PaymentEditor } from './PaymentEditor';
import { TransferList } from './TransferList';

const SHOWN = ['fromMemberId', 'toMemberId', 'date', 'note', 'amountMinor'] as const;

interface Subject {
  group: Group;
  payment: Payment;
}

function DeletedPayment({ group, payment }: Subject): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const restore = useAction(async () => {
    const write = (edit: Edit): Promise<void> => edit.restore('payments', [payment]);
    if (await confirmConsequences(store, group.id, write)) await store.edit(write);
  });
  return (
    <Screen title={t('settling.payment')} subtitle={group.name}>
      <Notice
        icon="trash-can-outline"
        text={t('settling.isDeleted')}
        actions={[{ label: t('common.restore'), onPress: restore.run }]}
      />
      <TransferList verb="paid" group={group} transfers={[payment]} />
    </Screen>
  );
}

function EditablePayment({ group, payment }: Subject): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const [opened] = useState(payment);
  const { fromMemberId, toMemberId, date, note, amountMinor } = opened;
  // The edit is made on the version that the form shows. Answering the duplicate notice changes none of that.
  const { version } = SHOWN.every((name) => payment[name] === opened[name]) ? payment : opened;

  async function save(details: PaymentDetails): Promise<boolean> {
    const write = (edit: Edit): Promise<Payment> =>
      edit.save('payments', { ...payment, ...details, version });
    if (!(await confirmConsequences(store, group.id, write))) return false;
    await store.edit(write);
    return true;
  }

  async function remove(): Promise<boolean> {
    if (!(await confirmConsequences(store, group.id, (edit) => edit.remove('payments', [payment]))))
      return false;
    await removeWithUndo(store, 'payments', payment, t('settling.deleted'));
    return true;
  }

  return (
    <PaymentEditor
      title={t('settling.payment')}
      group={group}
      notice={
        <>
          <ChangedNotice row={payment} since={version} />
          <DuplicateNotices group={group} only={payment} />
        </>
      }
      initialValues={{
        amount: amountText(amountMinor, group.currency),
        fromMemberId,
        toMemberId,
        date,
        note,
      }}
      onSave={save}
      onDelete={remove}
    />
  );
}

export function PaymentScreen({ groupId, paymentId }: { groupId: string; paymentId: string }): ReactElement {
  return (
    <LoadedScreen read={usePayment(groupId, paymentId)}>
      {(subject) =>
        subject.payment.deleted ? <DeletedPayment {...subject} /> : <EditablePayment {...subject} />
      }
    </LoadedScreen>
  );
}
