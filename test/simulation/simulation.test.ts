import { afterAll, expect, it } from 'vitest';
import { budgetDerivers } from '../../frontend/src/features/budget/derivers';
import { deriveMemberTotals } from '../../frontend/src/features/settling/memberTotals';
import { simulate, startSimulationServer } from './simulate';

const server = await startSimulationServer();
afterAll(() => server.close());

it.each([1, 2, 3, 4, 5, 6, 7, 8])('loses nothing with seed %i', async (seed) => {
  expect((await simulate(server, seed)).changes).toBeGreaterThan(10);
});

const ignoringEdits = (broken) => (derivers) =>
  derivers.map((derive) =>
    broken.includes(derive)
      ? (transaction, changes) =>
          derive(
            transaction,
            changes.filter(({ before }) => !before),
          )
      : derive,
  );

const withoutAnExpense = (page) => ({
  ...page,
  rows: { ...page.rows, expenses: page.rows.expenses?.slice(1) },
});

async function swallowingPayments(wire, request) {
  const { epoch, results } = await wire.push({
    ...request,
    changes: request.changes.filter(({ table }) => table !== 'payments'),
  });
  return {
    epoch,
    results: request.changes.map(
      ({ id }) => results.find((result) => result.id === id) ?? { id, outcome: 'applied', recorded: true },
    ),
  };
}

it.each([
  [
    'a pull skips a row',
    'disagrees with the server',
    { transport: (wire) => ({ pull: (since) => wire.pull(since).then(withoutAnExpense) }) },
  ],
  [
    'a push is answered but not stored',
    'A saved change was lost',
    { transport: (wire) => ({ push: (request) => swallowingPayments(wire, request) }) },
  ],
  ['balances ignore edits', 'Balances differ', { derivers: ignoringEdits([deriveMemberTotals]) }],
  ['budgets ignore edits', 'A budget differs', { derivers: ignoringEdits(budgetDerivers) }],
])('fails when %s', async (name, complaint, sabotage) => {
  const run = async () => {
    for (let seed = 1; seed <= 8; seed += 1) await simulate(server, `${name} ${seed}`, sabotage);
  };
  await expect(run()).rejects.toThrow(complaint);
});
