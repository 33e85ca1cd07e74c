import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { sumMinor } from '@fairpenny/core/money';
import { balanceOf, totalsOf } from '@fairpenny/core/settling';
import { isByRule } from '@fairpenny/core/sync';
import { definitionOf, TABLE_NAMES } from '@fairpenny/core/tables';
import { scopesOf } from '../../backend/src/sync/queries';
import { readTotals } from '../../frontend/src/features/settling/memberTotals';
import { rowsOf } from '../support/people';

const byKey = (rows) => Object.fromEntries(rows.map((row) => [`${row.scopeId}/${row.id}`, row]));
const undeleted = (row) => !row.deleted;

/** The server's rows in a user's scopes, straight from PostgreSQL. */
export async function serverRowsFor(db, userId) {
  const scopeIds = (await scopesOf(db, userId)).map((scope) => scope.id);
  const stored = await db
    .selectFrom('syncedRows')
    .select(['tableName', 'data'])
    .where('scopeId', 'in', scopeIds)
    .execute();
  return (table, scopeId?) =>
    stored
      .filter(({ tableName, data }) => tableName === table && (!scopeId || data.scopeId === scopeId))
      .map(({ data }) => data);
}

export async function assertAgreesWithServer(phone, onServer, tables = TABLE_NAMES) {
  assert.deepEqual(await rowsOf(phone, 'outbox'), [], 'The outbox is not empty');
  for (const table of tables) {
    const expected = byKey(onServer(table));
    // The shares in a user's own budget exist only on their devices.
    const isOwnShare = (row) =>
      row.share && row.scopeId === phone.userId && !expected[`${row.scopeId}/${row.id}`];
    const held = byKey((await rowsOf(phone, table)).filter((row) => !isOwnShare(row)));
    for (const key of Object.keys({ ...expected, ...held })) {
      if (!isDeepStrictEqual(held[key], expected[key]))
        assert.fail(
          `A device disagrees with the server on ${table}:\n${JSON.stringify(held[key])}\n${JSON.stringify(expected[key])}`,
        );
    }
  }
}

export async function assertBalancesAreRight(phone, onServer) {
  const unsettled = (totals) =>
    Object.fromEntries(totals.filter(balanceOf).map((member) => [member.memberId, balanceOf(member)]));
  for (const { id } of onServer('groups')) {
    const shown = unsettled(await readTotals(phone.store.db, id));
    const expected = totalsOf(
      onServer('expenses', id).filter(undeleted),
      onServer('payments', id).filter(undeleted),
    );
    assert.deepEqual(shown, unsettled(expected), 'Balances differ from the expenses and payments');
    assert.equal(sumMinor(Object.values(shown)), 0, 'Balances do not sum to zero');
  }
}

/** Each of the user's shares counts once, in full, in the budget that they chose for it. */
export async function assertBudgetsEqualShares(phone, onServer) {
  const { userId } = phone;
  const own = (await rowsOf(phone, 'transactions')).filter(
    (row) => undeleted(row) && row.share && row.createdBy === userId,
  );
  const households = onServer('households')
    .filter(undeleted)
    .map(({ id }) => id);
  const leftBehind = onServer('sharesLeftBehind')
    .filter(undeleted)
    .flatMap((row) => row.expenseIds);

  for (const place of onServer('members').filter((member) => member.userId === userId)) {
    const steps = onServer('shareRoutes').find((route) => route.id === place.scopeId)?.routeSteps ?? [];
    for (const expense of onServer('expenses', place.scopeId)) {
      const shareMinor = expense.shares.find((share) => share.memberId === place.id)?.amountMinor;
      const chosen = steps.findLast((step) => step.from <= expense.date)?.budgetId;
      const counts = shareMinor && undeleted(expense) && chosen !== null && !leftBehind.includes(expense.id);
      const expected = counts
        ? [[households.includes(chosen) ? chosen : userId, -shareMinor, expense.groupCurrency, expense.date]]
        : [];
      const found = own
        .filter(({ share }) => share.expenseId === expense.id && share.memberId === place.id)
        .map((row) => [row.scopeId, row.amountMinor, row.currency, row.date]);
      assert.deepEqual(
        found,
        expected,
        `A budget differs from its shares: ${JSON.stringify({ found, expected, chosen, households, leftBehind: leftBehind.includes(expense.id) })}`,
      );
    }
  }
}

/** However often it was moved, and by whom, a transaction counts in one budget at most. */
export function assertTransactionsCountOnce(onServer) {
  const ids = onServer('transactions')
    .filter((row) => undeleted(row) && !row.share)
    .map(({ id }) => id);
  assert.equal(new Set(ids).size, ids.length, 'A transaction counts in two budgets');
}

/** Every change that a person saved was applied, is kept in history, or is listed as not synced. */
export async function assertNothingIsLost(phone, onServer, db, saved) {
  const answers = await db
    .selectFrom('answeredChanges')
    .selectAll()
    .where('userId', '=', phone.userId)
    .execute();
  const listed = (await rowsOf(phone, 'refusals')).flatMap((refusal) =>
    refusal.changes.map((change) => change.id),
  );
  const readable = new Set([phone.userId, ...onServer('members').map((member) => member.scopeId)]);

  for (const change of [...saved.values()].filter(
    (change) => !isByRule(change) && !listed.includes(change.id),
  )) {
    const { table, scopeId, rowId } = change;
    const lost = `A saved change was lost: ${JSON.stringify(change)}`;
    const { history } = definitionOf(table);
    const { outcome, recorded } = answers.find((answer) => answer.changeId === change.id) ?? {};
    assert.ok(outcome === 'applied' || (outcome === 'stale' && (recorded || !history)), lost);
    if (!readable.has(scopeId)) continue;

    const row = onServer(table, scopeId).find(({ id }) => id === rowId);
    const earlier = onServer('activities', scopeId).flatMap(({ before, after }) => [before, after]);
    const mustBeKept = change.op === 'save' && recorded && !history.creationOnly;
    assert.ok(row && (!mustBeKept || [row, ...earlier].some((state) => state?.version === change.id)), lost);
  }
}
