import type { Day } from '@fairpenny/core/dates';
import type { GroupCategory, Row } from '@fairpenny/core/tables';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { anyOf } from '../../shared/database/bulk';
import type { Db } from '../../shared/database/open';
import type { LocalTables } from '../../shared/database/schema';
import type { SearchTerm } from './searchText';

export type ExpenseEntry = Row<'expenses'> & { kind: 'expense' };
export type Entry = ExpenseEntry | (Row<'payments'> & { kind: 'payment' });

/** Both days count, and either may be left open. */
export interface Period {
  from?: Day;
  to?: Day;
}

export interface LedgerFilter extends Period {
  terms?: readonly SearchTerm[];
  kind?: Entry['kind'];
  /** Member ids. */
  paidBy?: string;
  paidFor?: string;
  category?: GroupCategory;
  ids?: readonly string[];
}

export interface MatchTotal {
  kind: Entry['kind'];
  count: number;
  totalMinor: number;
  /** The parts of the people that the filter names, or 0. */
  paidMinor: number;
  shareMinor: number;
}

type PeopleColumn = 'paidBy' | 'paidFor';

const contains = (
  column: PeopleColumn | 'searchWords' | 'searchAmounts',
  text: string,
): RawBuilder<SqlBool> => sql`instr(${sql.ref(column)}, ${text})`;

const sumOfParts = (column: PeopleColumn, memberId: string | undefined): RawBuilder<number> =>
  memberId ? sql`sum(${sql.ref(column)} ->> ${`$."${memberId}"`})` : sql`0`;

export function linesMatching(
  db: Db,
  groupId: string,
  filter: LedgerFilter,
): SelectQueryBuilder<LocalTables, 'ledgerLines', object> {
  const { terms = [], kind, paidBy, paidFor, category, from, to, ids } = filter;
  let lines = db.selectFrom('ledgerLines').where('scopeId', '=', groupId);
  if (from) lines = lines.where('date', '>=', from);
  if (to) lines = lines.where('date', '<=', to);
  if (kind) lines = lines.where('kind', '=', kind);
  if (category) lines = lines.where('categoryId', '=', category);
  if (ids) lines = lines.where('id', 'in', anyOf(ids));
  if (paidBy) lines = lines.where(contains('paidBy', paidBy));
  if (paidFor) lines = lines.where(contains('paidFor', paidFor));
  for (const { word, amounts } of terms) {
    lines = lines.where(({ or }) =>
      or([contains('searchWords', word), ...amounts.map((amount) => contains('searchAmounts', amount))]),
    );
  }
  return lines;
}

async function entriesOf(db: Db, groupId: string, lines: Pick<Entry, 'kind' | 'id'>[]): Promise<Entry[]> {
  const entries = new Map<string, Entry>();
  for (const kind of ['expense', 'payment'] as const) {
    const ids = lines.filter((line) => line.kind === kind).map((line) => line.id);
    if (ids.length === 0) continue;
    const rows = await db
      .selectFrom(`${kind}s`)
      .selectAll()
      .where('scopeId', '=', groupId)
      .where('id', 'in', anyOf(ids))
      .execute();
    for (const row of rows) entries.set(kind + row.id, { ...row, kind } as Entry);
  }
  return lines.flatMap(({ kind, id }) => entries.get(kind + id) ?? []);
}

/** Expenses and payments, newest first: all that match, or up to `size` that follow `last`. */
export async function readEntries(
  db: Db,
  groupId: string,
  filter: LedgerFilter,
  { size, last }: { size?: number; last?: Entry | null } = {},
): Promise<Entry[]> {
  let page = linesMatching(db, groupId, filter)
    .select(['kind', 'id'])
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  if (size) page = page.limit(size);
  if (last) {
    page = page.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('date', 'createdAt', 'id'), '<', tuple(last.date, last.createdAt, last.id)),
    );
  }
  return entriesOf(db, groupId, await page.execute());
}

export async function readBiggestExpenses(db: Db, groupId: string, count: number): Promise<ExpenseEntry[]> {
  const lines = await linesMatching(db, groupId, { kind: 'expense' })
    .select(['kind', 'id'])
    .where('groupAmountMinor', '>', 0)
    .orderBy('groupAmountMinor', 'desc')
    .orderBy('date')
    .orderBy('id')
    .limit(count)
    .execute();
  return (await entriesOf(db, groupId, lines)).filter((entry) => entry.kind === 'expense');
}

/** Expenses, then payments. They are never added together, since a payment is not spending. */
export function readMatchTotals(db: Db, groupId: string, filter: LedgerFilter): Promise<MatchTotal[]> {
  return linesMatching(db, groupId, filter)
    .select(({ fn }) => [
      'kind',
      fn.countAll<number>().as('count'),
      fn.sum<number>('groupAmountMinor').as('totalMinor'),
      sumOfParts('paidBy', filter.paidBy).as('paidMinor'),
      sumOfParts('paidFor', filter.paidFor).as('shareMinor'),
    ])
    .groupBy('kind')
    .orderBy('kind')
    .execute();
}
