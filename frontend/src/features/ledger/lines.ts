import { groupBy, unique } from '@fairpenny/core/collections';
import { changesTo, live } from '@fairpenny/core/sync';
import type { Row } from '@fairpenny/core/tables';
import { fold } from '@fairpenny/core/text';
import { anyOf } from '../../shared/database/bulk';
import type { LedgerTables } from '../../shared/database/schema/ledger';
import type { Deriver } from '../../shared/store/store';
import { spellAmount } from './searchText';

type Line = LedgerTables['ledgerLines'];
type Place = Pick<Line, 'scopeId' | 'date' | 'createdAt' | 'id'>;
type Details = Omit<Line, keyof Place | 'kind'>;

const placeOf = ({ scopeId, date, createdAt, id }: Row<'expenses' | 'payments'>): Place => ({
  scopeId,
  date,
  createdAt,
  id,
});

function expenseDetails(expense: Row<'expenses'>): Details {
  const { groupAmountMinor, groupCurrency, currency } = expense;
  const converted = currency === groupCurrency ? '' : spellAmount(groupAmountMinor, groupCurrency);
  return {
    categoryId: expense.categoryId,
    groupAmountMinor,
    searchWords: fold(`${expense.description} ${expense.note}`),
    searchAmounts: spellAmount(expense.amountMinor, currency) + converted,
    paidBy: Object.fromEntries(expense.payers.map((payer) => [payer.memberId, payer.groupAmountMinor])),
    paidFor: Object.fromEntries(expense.shares.map((share) => [share.memberId, share.amountMinor])),
  };
}

function paymentDetails({ amountMinor, ...payment }: Row<'payments'>): Details {
  return {
    categoryId: null,
    groupAmountMinor: amountMinor,
    searchWords: fold(payment.note),
    searchAmounts: spellAmount(amountMinor, payment.groupCurrency),
    paidBy: { [payment.fromMemberId]: amountMinor },
    paidFor: { [payment.toMemberId]: amountMinor },
  };
}

function deriveLines<T extends 'expenses' | 'payments'>(
  table: T,
  kind: Line['kind'],
  detailsOf: (row: Row<T>) => Details,
): Deriver {
  return async (transaction, changes) => {
    for (const [scopeId, inGroup] of groupBy(changesTo(table, changes), (change) => change.scopeId)) {
      const replaced = inGroup.flatMap(({ before }) => live(before) ?? []);
      if (replaced.length > 0) {
        await transaction.db
          .deleteFrom('ledgerLines')
          .where((where) => where.and({ scopeId, kind }))
          .where('date', 'in', anyOf(unique(replaced.map((row) => placeOf(row).date))))
          .where('id', 'in', anyOf(replaced.map((row) => row.id)))
          .execute();
      }
      // One transaction can change a row twice, and only its last state counts.
      const latest = new Map(inGroup.map(({ before, after }) => [(after ?? before)?.id, live(after)]));
      await transaction.upsert(
        'ledgerLines',
        [...latest.values()].flatMap((row) => (row ? { kind, ...placeOf(row), ...detailsOf(row) } : [])),
      );
    }
  };
}

export const deriveExpenseLines = deriveLines('expenses', 'expense', expenseDetails);
export const derivePaymentLines = deriveLines('payments', 'payment', paymentDetails);
