import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../features/groups/queries';
import { useLikelyDuplicates, type Payment } from '../../features/settling/queries';
import { useFormat } from '../../shared/i18n/format';
import { useSession } from '../../shared/session/session';
import { removeWithUndo } from '../../shared/store/removeWithUndo';
import { Notice, useAction } from '../../shared/ui';
import { transferText } from './wording';

/** Asks about each payment that both sides seem to have recorded, or with `only`, about that one. */
export function DuplicateNotices({ group, only }: { group: Group; only?: Payment }): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useSession();
  const remove = useAction((payment: Payment) =>
    removeWithUndo(store, 'payments', payment, t('settling.deleted')),
  );
  const keep = useAction((payment: Payment) =>
    store.edit((edit) => edit.save('payments', { ...payment, confirmed: true })),
  );

  return useLikelyDuplicates(group.id)
    .filter((payment) => !only || payment.id === only.id)
    .map((payment) => (
      <Notice
        key={payment.id}
        icon="content-duplicate"
        text={t('settling.duplicate.text', {
          payment: transferText('paid', group, payment),
          amount: format.money(payment.amountMinor, group.currency),
          day: format.day(payment.date),
        })}
        actions={[
          { label: t('settling.duplicate.keep'), onPress: () => keep.run(payment) },
          { label: t('settling.duplicate.remove'), onPress: () => remove.run(payment) },
        ]}
      />
    ));
}
