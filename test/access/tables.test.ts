import { randomUUID } from 'node:crypto';
import { definitionOf, TABLE_NAMES } from '@fairpenny/core/tables';
import { describe, expect, it } from 'vitest';
import { findRow } from '../../backend/src/sync/queries';
import { serverForTests } from '../support/server';
import { changeOf, createWorld, SAMPLES, SECRET } from './world';

const server = await serverForTests();
const { ana, anas, neighbour, neighbours, outsiders, snapshot } = await createWorld(server);

const OPERATIONS = ['save', 'delete', 'restore', 'generate', 'retract', 'offer'];
const PLACES = TABLE_NAMES.flatMap((table) =>
  definitionOf(table).scopes.map((kind) => ({ table, kind, ...definitionOf(table) })),
);
const WRITABLE = PLACES.filter(({ writer }) => writer !== 'server');

const push = async (device, ...changes) => (await device.transport.push({ changes })).results;
const stored = (table, scope, id) => findRow(server.services.db, table, scope.id, id);
const forgedMeta = {
  version: randomUUID(),
  deleted: false,
  createdAt: 1,
  createdBy: ana.userId,
  updatedBy: ana.userId,
};

async function expectUntouched(attempt) {
  const before = await snapshot();
  await attempt();
  expect(await snapshot()).toEqual(before);
}

it('has a sample for every synced table', () => {
  expect(Object.keys(SAMPLES).sort()).toEqual([...TABLE_NAMES].sort());
});

it.each(WRITABLE)('a member writes $table in a $kind', async ({ table, kind, root }) => {
  const scope = anas[kind];
  const id = (scope.rowIds[table] = root ? scope.id : randomUUID());
  expect(await push(ana, changeOf(table, scope.id, id, SAMPLES[table](scope, id)))).toMatchObject([
    { outcome: 'applied' },
  ]);
});

describe.each(Object.entries(outsiders))('%s', (_, outsider) => {
  it.each(PLACES)('cannot write or read back $table in a $kind', ({ table, kind }) =>
    expectUntouched(async () => {
      const scope = anas[kind];
      const changes = [scope.rowIds[table] ?? randomUUID(), randomUUID()].flatMap((id) =>
        OPERATIONS.map((op) =>
          changeOf(table, scope.id, id, { ...SAMPLES[table](scope, id), ...forgedMeta }, { op }),
        ),
      );
      for (const { outcome, error, row } of await push(outsider, ...changes))
        expect([outcome, error.code, row]).toEqual(['rejected', 'no_access', undefined]);
    }),
  );

  it('pulls nothing of those scopes, even by naming them', async () => {
    const ids = Object.values(anas).map((scope) => scope.id);
    const page = await outsider.transport.pull(Object.fromEntries(ids.map((id) => [id, 0])));
    expect(
      Object.values(page.rows)
        .flat()
        .filter((row) => ids.includes(row.scopeId)),
    ).toEqual([]);
    expect(JSON.stringify(page)).not.toContain(SECRET);
  });

  it('cannot reach into them through rows of their own', () =>
    expectUntouched(async () => {
      const { group, household } = anas;
      const own = await server.groupOf([outsider, 'Guest']);
      const pinnedRates = [
        { expenseId: group.rowIds.expenses, date: '2027-01-01', currency: 'USD', rate: '9' },
      ];
      await push(
        outsider,
        changeOf('departures', outsider.userId, randomUUID(), {
          ...SAMPLES.departures(),
          fromScopeId: group.id,
          memberId: group.memberIds[0],
          userId: ana.userId,
        }),
        changeOf('shareRoutes', outsider.userId, own.id, {
          routeSteps: [{ from: '2000-01-01', budgetId: household.id }],
        }),
        changeOf('shareRoutes', outsider.userId, group.id, {
          routeSteps: [{ from: '2000-01-01', budgetId: neighbours.household.id }],
        }),
        changeOf('expenses', own.id, randomUUID(), { ...SAMPLES.expenses(own), description: 'Mine' }),
        changeOf('payments', own.id, randomUUID(), { ...SAMPLES.payments(own), note: '', pinnedRates }),
      );
      expect(JSON.stringify(await outsider.transport.pull({}))).not.toContain(SECRET);
    }));
});

describe('in a scope of their own, a user', () => {
  it.each(WRITABLE.filter(({ root }) => !root))(
    "cannot use $table in a $kind to take another row's id, scope or author",
    ({ table, kind, serverFields = {} }) =>
      expectUntouched(async () => {
        const scope = neighbours[kind];
        const id = (scope.rowIds[table] = anas[kind].rowIds[table]);
        const payload = {
          ...SAMPLES[table](scope, id),
          ...forgedMeta,
          scopeId: anas[kind].id,
          storageKey: 'forged',
          bankAccount: { name: 'Forged', iban: 'forged' },
        };
        await push(neighbour, changeOf(table, scope.id, id, payload));
        const row = await stored(table, scope, id);
        expect(row).toMatchObject({
          scopeId: scope.id,
          createdBy: neighbour.userId,
          updatedBy: neighbour.userId,
        });
        for (const name of Object.keys(serverFields))
          expect(JSON.stringify(row[name])).not.toContain('forged');

        const offeredId = randomUUID();
        await push(
          neighbour,
          changeOf(
            table,
            scope.id,
            offeredId,
            { ...SAMPLES[table](scope, offeredId), ...forgedMeta },
            { op: 'offer' },
          ),
        );
        expect((await stored(table, scope, offeredId))?.createdBy ?? null).toBeNull();
      }),
  );

  it.each(WRITABLE.filter(({ references, kind }) => references && kind !== 'user'))(
    'cannot make $table in a $kind refer to another scope',
    async ({ table, kind }) => {
      const [id, potId, expenseId] = [randomUUID(), randomUUID(), randomUUID()];
      const other = anas[kind];
      await push(
        ana,
        changeOf('pots', other.id, potId, SAMPLES.pots()),
        changeOf('expenses', other.id, expenseId, SAMPLES.expenses(other)),
      );
      const payload = SAMPLES[table]({ ...other, rowIds: { pots: potId, expenses: expenseId } }, id);
      expect(await push(neighbour, changeOf(table, neighbours[kind].id, id, payload))).toMatchObject([
        { error: { code: 'missing_reference' } },
      ]);
    },
  );

  it.each(PLACES.filter(({ writer }) => writer === 'server'))(
    'cannot write $table in a $kind',
    async ({ table, kind }) => {
      const change = changeOf(table, neighbours[kind].id, randomUUID(), SAMPLES[table]());
      expect(await push(neighbour, change)).toMatchObject([{ error: { code: 'forbidden' } }]);
    },
  );

  it('cannot hide behind a rule', async () => {
    const id = randomUUID();
    await push(
      neighbour,
      changeOf('expenses', neighbours.group.id, id, SAMPLES.expenses(neighbours.group), { op: 'generate' }),
    );
    const { activities } = (await ana.transport.pull({})).rows;
    expect(activities.filter(({ refId }) => refId === id)).toMatchObject([{ updatedBy: neighbour.userId }]);
  });

  it("cannot change another member's comment, user or bank account, or add a stranger", async () => {
    const { id, memberIds, rowIds } = neighbours.group;
    const later = { updatedAt: Date.now() + 1000 };
    const placeId = randomUUID();
    const [comment] = await push(
      ana,
      changeOf(
        'comments',
        id,
        rowIds.comments,
        { ...SAMPLES.comments(neighbours.group), text: 'Forged' },
        later,
      ),
      changeOf(
        'members',
        id,
        memberIds[0],
        { ...SAMPLES.members(), bankAccount: { name: 'Ana', iban: 'forged' } },
        later,
      ),
      changeOf('members', id, placeId, { ...SAMPLES.members(), userId: outsiders['a stranger'].userId }),
    );
    expect(comment.error.code).toBe('author_only');
    expect(await stored('members', { id }, memberIds[0])).toMatchObject({
      userId: neighbour.userId,
      bankAccount: null,
    });
    expect(await stored('members', { id }, placeId)).toMatchObject({ userId: null });
  });
});
