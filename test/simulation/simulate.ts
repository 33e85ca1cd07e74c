// Five devices of three users run the app's own store and sync against the real server and PostgreSQL.
// A seed fixes every choice. User ids and the real clock still vary, so a failure may not repeat each time.
import { createRandom } from '../support/random';
import { rowsOf } from '../support/people';
import { startTestServer } from '../support/testServer';
import { madeUpRatesFile } from '../../dev/madeUpRates';
import { BUDGET_ACTIONS } from './budgetActions';
import { choicesOn } from './choices';
import { EVENTS } from './events';
import { GROUP_ACTIONS } from './groupActions';
import {
  assertAgreesWithServer,
  assertBalancesAreRight,
  assertBudgetsEqualShares,
  assertNothingIsLost,
  assertTransactionsCountOnce,
  serverRowsFor,
} from './invariants';
import { createPhone } from './phone';

const STEPS = 160;
const CRASH_PERCENT = 8;

const ACTIONS = { ...GROUP_ACTIONS, ...BUDGET_ACTIONS, ...EVENTS };
const LOTS = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name));

export const startSimulationServer = () =>
  startTestServer({
    env: { RATES_SOURCES: 'made up' },
    adapters: { readRatesSource: async () => Buffer.from(madeUpRatesFile()) },
  });

async function createWorld(server, seed, sabotage) {
  const world = {
    db: server.services.db,
    random: createRandom(seed),
    sabotage,
    inviteTokens: [],
    phones: [],
    log: [],
  };
  await world.db.deleteFrom('attempts').execute();
  for (const name of ['Ana', 'Ben', 'Chi'])
    world.phones.push(await createPhone(world, (hardware) => server.signUp(name, hardware)));
  for (const user of world.phones.slice(0, 2))
    world.phones.push(await createPhone(world, (hardware) => server.signIn(user, hardware)));
  for (const phone of world.phones) phone.saved = new Map();
  return world;
}

async function act(world, phone, name, { crashes = false } = {}) {
  const { random, db } = world;
  const [, needs, run] = ACTIONS[name];
  const context = {
    world,
    db,
    random,
    phone,
    choose: choicesOn(phone, random),
    edit: (task) => phone.store.edit(task),
  };
  const subject = await needs(context);
  if (!subject) return;
  if (crashes) phone.statementsLeft = random.below(40);
  const entry = world.log.push(`${phone.displayName} ${world.phones.indexOf(phone)}: ${name}`) - 1;
  const error = await phone.attempt(() => run(context, subject));
  if (error) world.log[entry] += ` (${error.code ?? 'crash'})`;
  for (const change of await rowsOf(phone, 'outbox')) phone.saved.set(change.id, change);
}

/** Everyone comes online, and syncs until all have heard from all. */
async function converge(world) {
  for (const phone of world.phones) Object.assign(phone, { online: true, faultPercent: 0 });
  for (const phone of world.phones) await phone.attempt(phone.sync);
  for (const phone of [...world.phones, ...world.phones]) await phone.sync();
}

/** Runs one seed and throws if a guarantee is broken. `sabotage` breaks one on purpose. */
export async function simulate(server, seed, sabotage = {}) {
  const world = await createWorld(server, seed, sabotage);
  const { random, db, phones: everyPhone } = world;
  try {
    await converge(world);
    await server.groupOf([...world.phones.slice(0, 3), 'Guest']);
    await act(world, world.phones[0], 'createHousehold');
    await converge(world);
    for (const phone of world.phones) phone.faultPercent = 20;

    for (let step = 0; step < STEPS; step += 1)
      await act(world, random.pick(world.phones), random.pick(LOTS), {
        crashes: random.chance(CRASH_PERCENT),
      });

    await converge(world);
    for (const phone of world.phones) {
      const onServer = await serverRowsFor(db, phone.userId);
      await assertNothingIsLost(phone, onServer, db, phone.saved);
      await assertAgreesWithServer(phone, onServer);
      await assertBalancesAreRight(phone, onServer);
      await assertBudgetsEqualShares(phone, onServer);
      assertTransactionsCountOnce(onServer);
    }
    return { changes: everyPhone.reduce((sum, phone) => sum + phone.saved.size, 0) };
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}\nSteps: ${world.log.join(', ')}`, { cause: error });
  } finally {
    for (const phone of everyPhone) await phone.store.close();
  }
}
