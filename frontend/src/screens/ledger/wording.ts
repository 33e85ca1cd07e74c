import { partOf } from '@fairpenny/core/splitting';
import { t } from 'i18next';
import type { Expense } from '../../features/expenses/queries';
import { memberOf } from '../../features/groups/names';
import type { Group } from '../../features/groups/queries';
import type { Format } from '../../shared/i18n/format';

const LONGEST_NAME = 16;

/** Cuts a long name short, so that what follows it in a line stays in view. */
export function shortNameOf(group: Group, memberId: string): string {
  const { name } = memberOf(group, memberId);
  const characters = [...name];
  return characters.length > LONGEST_NAME
    ? `${characters
        .slice(0, LONGEST_NAME - 1)
        .join('')
        .trim()}…`
    : name;
}

/** "Ben paid ¥10,000 (€62.00)" */
export function paidText(group: Group, expense: Expense, format: Format): string {
  const { payers, currency, groupCurrency } = expense;
  const entered = format.money(Math.abs(expense.amountMinor), currency);
  const amount =
    currency === groupCurrency
      ? entered
      : `${entered} (${format.money(Math.abs(expense.groupAmountMinor), groupCurrency)})`;
  const verb = expense.amountMinor < 0 ? 'received' : 'paid';
  const memberId = payers[0]?.memberId ?? '';
  if (payers.length > 1) return t(`ledger.${verb}.several`, { people: payers.length, amount });
  if (memberId === group.me.id) return t(`ledger.${verb}.me`, { amount });
  return t(`ledger.${verb}.someone`, { name: shortNameOf(group, memberId), amount });
}

/** What an expense does to the user's balance, and the words for that. */
export function myPartOf(group: Group, expense: Expense): { caption: string; amountMinor: number } {
  const { paidMinor, shareMinor } = partOf(expense, group.me.id);
  const amountMinor = paidMinor - shareMinor;
  if (amountMinor === 0) {
    const involved = [...expense.payers, ...expense.shares].some((part) => part.memberId === group.me.id);
    return { amountMinor, caption: t(involved ? 'ledger.part.even' : 'ledger.part.none') };
  }
  const [up, down] =
    expense.amountMinor < 0 ? (['getBack', 'passOn'] as const) : (['lent', 'borrowed'] as const);
  return { amountMinor, caption: t(`ledger.part.${amountMinor > 0 ? up : down}`) };
}

/** "1,200 expenses" */
export const countText = (kind: 'expense' | 'payment', count: number, format: Format): string =>
  t(`ledger.counts.${kind}`, { count, number: format.number(count) });
