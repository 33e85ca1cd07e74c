const HOUR = 3_600_000;
const DELETABLE = [
  'expenses',
  'expenses',
  'payments',
  'photos',
  'repeatingExpenses',
  'transactions',
  'pots',
  'groups',
  'households',
];

const always = () => true;
const sessionsOf = (query, { userId }) => query.where('userId', '=', userId).execute();

/** What happens to devices, sessions and accounts, and what can be done to a row of any table. */
export const EVENTS = {
  sync: [45, always, ({ phone }) => phone.sync()],
  loseOrFindSignal: [6, always, async ({ phone, random }) => (phone.online = random.chance(65))],
  setClockWrong: [2, always, async ({ phone, random }) => (phone.skew = random.between(-6, 6) * HOUR)],
  deliverOldPushAgain: [
    2,
    ({ phone, random }) => random.pick(phone.earlierPushes),
    ({ phone }, request) => phone.transport.push(request),
  ],
  expireAccess: [
    2,
    always,
    ({ db, phone }) => sessionsOf(db.updateTable('sessions').set({ accessExpiresAt: new Date(0) }), phone),
  ],
  expireSessions: [1, always, ({ db, phone }) => sessionsOf(db.deleteFrom('sessions'), phone)],

  deleteOrRestore: [
    10,
    always,
    async ({ edit, choose, random }) => {
      const table = random.pick(DELETABLE);
      const row = await choose.any(table, (candidate) => candidate.source !== 'group');
      if (row) await edit((it) => (row.deleted ? it.restore(table, [row]) : it.remove(table, [row])));
    },
  ],

  deleteAccount: [
    1,
    ({ world, random }) => world.phones.length === 5 && random.chance(50),
    async ({ phone, world }) => {
      await phone.api.call({
        method: 'DELETE',
        url: '/account',
        data: { confirmation: 'DELETE', password: phone.password },
      });
      world.phones = world.phones.filter(({ userId }) => userId !== phone.userId);
    },
  ],
};
