import { sumMinor } from '@fairpenny/core/money';
import type { GroupCategory } from '@fairpenny/core/tables';
import { sql } from 'kysely';
import type { Db } from '../../shared/database/open';
import { linesMatching, readMatchTotals, type Period } from '../ledger/entries';
import { readTotals } from '../settling/memberTotals';

interface Sums {
  /** Those that have expenses, the dearest first. */
  categories: { categoryId: GroupCategory; spentMinor: number; expenseCount: number }[];
  payers: { memberId: string; paidMinor: number }[];
  myShareMinor: number;
}

/** In the group's currency. Refunds count against it, and payments do not count. */
export type Spending = Sums & { totalMinor: number };

async function runningSums(db: Db, groupId: string, myId: string): Promise<Sums> {
  const categories = await db
    .selectFrom('groupCategoryTotals')
    .select(['categoryId', 'spentMinor', 'expenseCount'])
    .where('scopeId', '=', groupId)
    .where('expenseCount', '>', 0)
    .execute();
  const totals = await readTotals(db, groupId);
  return {
    categories,
    payers: totals.map(({ memberId, paidMinor }) => ({ memberId, paidMinor })),
    myShareMinor: totals.find((member) => member.memberId === myId)?.shareMinor ?? 0,
  };
}

async function sumsWithin(db: Db, groupId: string, myId: string, period: Period): Promise<Sums> {
  const filter = { ...period, kind: 'expense' } as const;
  const lines = linesMatching(db, groupId, filter);
  const categories = await lines
    .select(({ fn }) => [
      'categoryId',
      fn.sum<number>('groupAmountMinor').as('spentMinor'),
      fn.countAll<number>().as('expenseCount'),
    ])
    .groupBy('categoryId')
    .$narrowType<{ categoryId: GroupCategory }>()
    .execute();
  const payers = await db
    .selectFrom([
      lines.select('paidBy').as('line'),
      sql<{ key: string; value: number }>`json_each(paidBy)`.as('part'),
    ])
    .select(({ fn }) => ['part.key as memberId', fn.sum<number>('part.value').as('paidMinor')])
    .groupBy('part.key')
    .execute();
  const [mine] = await readMatchTotals(db, groupId, { ...filter, paidFor: myId });
  return { categories, payers, myShareMinor: mine?.shareMinor ?? 0 };
}

export async function readSpending(db: Db, groupId: string, myId: string, period: Period): Promise<Spending> {
  const { categories, payers, myShareMinor } =
    period.from || period.to
      ? await sumsWithin(db, groupId, myId, period)
      : await runningSums(db, groupId, myId);
  return {
    myShareMinor,
    totalMinor: sumMinor(categories.map((category) => category.spentMinor)),
    categories: categories.sort((a, b) => b.spentMinor - a.spentMinor),
    payers: payers.filter((payer) => payer.paidMinor !== 0),
  };
}
