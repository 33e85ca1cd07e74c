import { placeOf } from '@fairpenny/core/members';
import { toDecimalText } from '@fairpenny/core/money';
import { t } from 'i18next';
import type { Db } from '../../shared/database/open';
import type { Budget } from './budgets';
import { readEntries } from './entries';
import { categoryName } from './names';

/** Every transaction, oldest first. `Amount` is in the budget's currency wherever a rate is known. */
export async function budgetAsCsv(db: Db, budget: Budget): Promise<string> {
  const { household, members } = budget;
  const header = [
    t('common.date'),
    t('common.description'),
    t('common.category'),
    t('common.amount'),
    t('common.currency'),
    t('common.note'),
    t('budget.csv.enteredAs'),
    t('budget.csv.group'),
    ...(household ? [t('budget.paidBy'), t('budget.enteredBy')] : []),
  ];
  const rows = (await readEntries(db, budget, {})).reverse().map((entry) => {
    const currency = entry.valueMinor === null ? entry.currency : budget.currency;
    return [
      entry.date,
      entry.description,
      entry.isTransfer ? t('budget.kinds.transfer') : entry.category && categoryName(entry.category),
      { decimal: toDecimalText(entry.valueMinor ?? entry.amountMinor, currency) },
      currency,
      entry.note,
      entry.currency === currency
        ? null
        : `${entry.currency} ${toDecimalText(entry.amountMinor, entry.currency)}`,
      entry.share?.groupName ?? null,
      ...(household
        ? [
            members.find(({ id }) => id === entry.payerId)?.name ?? t('budget.joint'),
            placeOf(entry.createdBy, members)?.name ?? null,
          ]
        : []),
    ];
  });
  const { writeCsv } = await import('@fairpenny/core/csv');
  return writeCsv([header, ...rows]);
}
