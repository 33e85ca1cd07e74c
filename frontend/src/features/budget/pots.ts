import { valueOf } from '@fairpenny/core/budgeting';
import { groupBy } from '@fairpenny/core/collections';
import { today } from '@fairpenny/core/dates';
import { AppError } from '@fairpenny/core/errors';
import { sumMinor } from '@fairpenny/core/money';
import type { Row } from '@fairpenny/core/tables';
import type { Db } from '../../shared/database/open';
import type { Edit } from '../../shared/store/edit';
import type { Budget } from './budgets';

type Deposit = Row<'potDeposits'>;

/** In the budget's currency. */
export interface PotDetails extends Pick<Row<'pots'>, 'name' | 'targetMinor' | 'dueDate'> {
  savedMinor: number;
}

export interface Pot extends PotDetails {
  row: Row<'pots'>;
  /** Newest first. */
  deposits: Deposit[];
}

/** Those that are due soonest come first. */
export async function readPots(db: Db, budget: Budget): Promise<Pot[]> {
  const held = { scopeId: budget.id, deleted: false };
  const [pots, allDeposits] = await Promise.all([
    db
      .selectFrom('pots')
      .selectAll()
      .where((where) => where.and(held))
      .orderBy('dueDate', (order) => order.nullsLast())
      .orderBy('createdAt')
      .execute(),
    db
      .selectFrom('potDeposits')
      .selectAll()
      .where((where) => where.and(held))
      .orderBy('createdAt', 'desc')
      .execute(),
  ]);
  const byPot = groupBy(allDeposits, (deposit) => deposit.potId);
  // Pots are only ever entered in the budget's currency, and each change of that stores a rate.
  const value = (amountMinor: number, currency: string): number =>
    valueOf({ amountMinor, currency }, budget) ?? 0;
  return pots.map((row) => {
    const deposits = byPot.get(row.id) ?? [];
    const savedMinor = sumMinor(deposits.map((deposit) => value(deposit.amountMinor, deposit.currency)));
    return {
      row,
      deposits,
      savedMinor,
      name: row.name,
      dueDate: row.dueDate,
      targetMinor: value(row.targetMinor, row.currency),
    };
  });
}

/** A negative amount takes money out. */
export async function addDeposit(
  edit: Edit,
  { id: scopeId, currency }: Pick<Budget, 'id' | 'currency'>,
  potId: string,
  amountMinor: number,
): Promise<Deposit> {
  if ((await edit.get('pots', scopeId, potId))?.deleted) throw new AppError('row_deleted');
  return edit.save('potDeposits', { scopeId, potId, amountMinor, currency, date: today() });
}

/** A changed current amount is stored as its difference from `seen`, so that it swallows nobody else's deposit. */
export async function savePot(
  edit: Edit,
  budget: Budget,
  { name, targetMinor, dueDate, savedMinor }: PotDetails,
  seen?: Pot,
): Promise<Row<'pots'>> {
  // A target that was left alone stays in the currency that it was typed in.
  const kept = targetMinor === seen?.targetMinor ? seen.row : undefined;
  const target = kept ?? { targetMinor, currency: budget.currency };
  const row =
    kept?.name === name && kept.dueDate === dueDate
      ? kept
      : await edit.save('pots', { ...seen?.row, ...target, scopeId: budget.id, name, dueDate });
  const difference = savedMinor - (seen?.savedMinor ?? 0);
  if (difference !== 0) await addDeposit(edit, budget, row.id, difference);
  return row;
}
