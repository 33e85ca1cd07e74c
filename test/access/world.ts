import { randomUUID } from 'node:crypto';
import { today } from '@fairpenny/core/dates';
import { newMember } from '@fairpenny/core/members';
import { expenseDraft } from '../../dev/drafts';
import { addPeople } from '../../frontend/src/features/groups/writes';
import { depart } from '../../frontend/src/features/people/writes';
import { rowsOf } from '../support/people';

export const SECRET = 'Private to Ana';

const money = { amountMinor: 500, currency: 'EUR' };
const schedule = (seriesId) => ({
  seriesId,
  frequency: 'monthly',
  startDate: '2199-01-01',
  endDate: null,
  dayOfMonth: null,
});
const terms = ({ memberIds }) => ({
  description: SECRET,
  ...money,
  categoryId: null,
  isTransfer: false,
  payerId: memberIds[0] ?? null,
});

/**
 * A valid row for every synced table, given its id and the rows of its scope that it may refer to. A table that
 * is missing here fails the tests, so no table can be added without passing them.
 */
export const SAMPLES = {
  profiles: () => ({
    displayName: 'Ana',
    baseCurrency: 'EUR',
    monthStartDay: 1,
    country: 'DE',
    iban: null,
    email: '',
    emailConfirmed: true,
    totpEnabled: true,
  }),
  households: () => ({ name: SECRET, baseCurrency: 'EUR', monthStartDay: 1 }),
  groups: () => ({
    name: SECRET,
    type: 'other',
    currency: 'EUR',
    openUntilRepaid: false,
    startDate: null,
    endDate: null,
    defaultSplit: null,
  }),
  members: () => newMember(SECRET, 9),
  departures: () => ({
    fromScopeId: randomUUID(),
    memberId: randomUUID(),
    userId: randomUUID(),
    joinedAt: null,
    wrongClaim: false,
    mayErase: false,
  }),
  groupPreferences: () => ({ archived: true, muted: true }),
  expenses: (scope) =>
    expenseDraft(scope, 500, { description: SECRET, shares: [{ memberId: scope.memberIds[0], value: '1' }] }),
  repeatingExpenses: (scope, id) => ({ ...SAMPLES.expenses(scope), ...schedule(id), periodsLate: 0 }),
  payments: ({ memberIds: [fromMemberId, toMemberId] }) => ({
    fromMemberId,
    toMemberId,
    amountMinor: 500,
    groupCurrency: 'EUR',
    date: today(),
    method: 'manual',
    note: SECRET,
    basis: null,
    pinnedRates: [],
    confirmed: false,
    imported: false,
  }),
  photos: ({ rowIds }) => ({ expenseId: rowIds.expenses, kind: 'image', name: '', storageKey: null }),
  comments: ({ rowIds }) => ({ expenseId: rowIds.expenses, text: SECRET }),
  commentReads: () => ({ groupId: randomUUID(), expenseId: randomUUID(), commentIds: [randomUUID()] }),
  notices: () => ({ title: SECRET, body: '', path: '/' }),
  categories: () => ({
    name: SECRET,
    starter: null,
    kind: 'spend',
    symbol: 'tag',
    movedTo: null,
    passage: null,
  }),
  categoryLimits: () => ({
    categoryId: randomUUID(),
    fromDay: '2027-01-01',
    limitMinor: 500,
    currency: 'EUR',
  }),
  budgetRates: () => ({ fromCurrency: 'VND', toCurrency: 'EUR', rate: '0.000036' }),
  recurringRules: (scope, id) => ({ ...terms(scope), ...schedule(id), isSubscription: false }),
  recurringOverrides: (scope) => ({
    ...terms(scope),
    seriesId: randomUUID(),
    occurrenceDate: today(),
    date: today(),
    skipped: false,
  }),
  transactions: (scope) => ({
    ...terms(scope),
    date: today(),
    note: '',
    convertedMinor: 500,
    convertedCurrency: 'EUR',
    rate: null,
    rateKind: 'same',
    source: 'manual',
    sourceRef: null,
    passage: null,
    seriesId: null,
    occurrenceId: null,
    isApart: false,
    risenFromMinor: null,
    share: null,
  }),
  imports: () => ({ rowCount: 3 }),
  pots: () => ({ name: SECRET, targetMinor: 500, currency: 'EUR', dueDate: null }),
  potDeposits: ({ rowIds }) => ({ potId: rowIds.pots, ...money, date: today() }),
  shareFilings: () => ({ categoryId: randomUUID() }),
  shareRoutes: () => ({ routeSteps: [] }),
  sharesLeftBehind: () => ({ householdId: randomUUID(), groupId: randomUUID(), expenseIds: [] }),
  activities: () => ({ kind: 'created', refTable: 'expenses', refId: randomUUID(), before: null, after: {} }),
};

export const changeOf = (table, scopeId, rowId, payload, more = {}) => ({
  id: randomUUID(),
  batchId: randomUUID(),
  table,
  op: 'save',
  scopeId,
  rowId,
  baseVersion: null,
  updatedAt: Date.now(),
  payload,
  ...more,
});

/** A user's own scope, and a group and a household that they share with a guest. */
async function scopesOf(server, owner, guest) {
  const group = await server.groupOf([owner, guest]);
  const id = randomUUID();
  const places = await owner.store.edit(async (edit) => {
    await edit.save('households', { ...SAMPLES.households(), name: 'Home', id, scopeId: id });
    return addPeople(
      edit,
      id,
      [owner, guest].map(({ displayName: name, userId }) => ({ name, userId })),
    );
  });
  await owner.sync();
  const scope = (handle) => ({ currency: 'EUR', memberIds: [], rowIds: {}, ...handle });
  return {
    group: scope(group),
    household: scope({ id, memberIds: places.map((place) => place.id) }),
    user: scope({ id: owner.userId }),
  };
}

/** Ana's scopes, and three people who must not get into them. */
export async function createWorld(server) {
  const [ana, removed, neighbour, stranger] = await Promise.all(
    ['Ana', 'Rem', 'Nia', 'Sam'].map((name) => server.signUp(name)),
  );
  const anas = await scopesOf(server, ana, removed);
  for (const place of await rowsOf(ana, 'members'))
    if (place.userId === removed.userId) await depart(ana.store, place);
  await ana.sync();
  const neighbours = await scopesOf(server, neighbour, ana);
  const outsiders = {
    'a stranger': stranger,
    'a removed user': removed,
    'a member of another group': neighbour,
  };

  /** Everything that the server holds in Ana's scopes. */
  async function snapshot() {
    const ids = Object.values(anas).map((scope) => scope.id);
    const read = (table, column, order) =>
      server.services.db
        .selectFrom(table)
        .selectAll()
        .where(column, 'in', ids)
        .orderBy(column)
        .orderBy(order)
        .execute();
    return Promise.all([
      read('scopes', 'id', 'clock'),
      read('syncedRows', 'scopeId', 'stamp'),
      read('invites', 'scopeId', 'tokenHash'),
    ]);
  }
  return { ana, anas, neighbour, neighbours, outsiders, snapshot };
}
