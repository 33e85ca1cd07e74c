import { today } from '@fairpenny/core/dates';
import { planBasis, type Transfer } from '@fairpenny/core/settling';
import type { Row } from '@fairpenny/core/tables';
import type { Store } from '../../shared/store/store';
import { readTotals } from './memberTotals';

type Payment = Row<'payments'>;

export type PaymentDetails = Transfer & Partial<Pick<Payment, 'date' | 'method' | 'note'>>;

export function recordPayment(
  store: Store,
  group: Pick<Row<'groups'>, 'id' | 'currency'>,
  details: PaymentDetails,
): Promise<Payment> {
  return store.edit(async (edit) => {
    const pinnedRates = await edit.db
      .selectFrom('expenses')
      .select(['id as expenseId', 'date', 'currency', 'rate'])
      .where((where) => where.and({ scopeId: group.id, deleted: false }))
      .where('rateKind', 'in', ['estimated', 'pinned'])
      .execute();
    return edit.save('payments', {
      date: today(),
      method: 'manual',
      note: '',
      ...details,
      scopeId: group.id,
      groupCurrency: group.currency,
      basis: planBasis(await readTotals(edit.db, group.id)),
      pinnedRates,
      confirmed: false,
      imported: false,
    });
  });
}
