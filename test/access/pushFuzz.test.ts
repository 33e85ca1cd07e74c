import { randomUUID } from 'node:crypto';
import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import { definitionOf, TABLE_NAMES } from '@fairpenny/core/tables';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assertAgreesWithServer, assertBalancesAreRight, serverRowsFor } from '../simulation/invariants';
import { serverForTests } from '../support/server';
import { changeOf, createWorld, SAMPLES } from './world';

const server = await serverForTests();
const { ana, anas } = await createWorld(server);
const push = (changes) => ana.transport.push({ changes });

const AWKWARD = [
  null,
  '',
  ' ',
  0,
  -1,
  0.5,
  1e12,
  -1e12,
  1e12 + 1,
  2 ** 53 - 1,
  1e300,
  '0',
  '1e9',
  '999999999999',
  '\u0000',
  '\ud800',
  '__proto__',
  'constructor',
  'XXX',
  'JPY',
  '0000-01-01',
  '2027-02-30',
  [],
  {},
  [null],
  'x'.repeat(5000),
  randomUUID(),
];

const pathsIn = (value, path = []) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[...path, key], ...pathsIn(value[key], [...path, key])])
    : [];

function validChange(table) {
  const { scopes, root } = definitionOf(table);
  const scope = anas[scopes.at(-1)];
  const id = root ? scope.id : randomUUID();
  scope.rowIds[table] ??= id;
  return structuredClone(changeOf(table, scope.id, id, SAMPLES[table](scope, id)));
}

it('answers any damaged change without a server error, and stores nothing that a device cannot take', async () => {
  await push(TABLE_NAMES.map(validChange));
  const damage = fc.tuple(
    fc.constantFrom(...TABLE_NAMES),
    fc.nat(),
    fc.oneof(fc.constantFrom(...AWKWARD), fc.constantFrom(...AWKWARD), fc.jsonValue()),
  );

  await fc.assert(
    fc.asyncProperty(damage, async ([table, place, value]) => {
      const change = validChange(table);
      const paths = pathsIn(change);
      const path = paths[place % paths.length];
      path.slice(0, -1).reduce((parent, key) => parent[key], change)[path.at(-1)] = value;
      const answer = await push([change]).catch((error) => error);
      if (answer instanceof AppError) expect(answer.code, `${table} ${path}`).toBe('invalid_request');
      else expect(answer.results).toHaveLength(1);
    }),
    { seed: 20270108, numRuns: Number(process.env.FUZZ_RUNS ?? 1500) },
  );

  await ana.sync();
  const onServer = await serverRowsFor(server.services.db, ana.userId);
  await assertAgreesWithServer(ana, onServer);
  await assertBalancesAreRight(ana, onServer);
}, 600_000);

it('refuses a push past its limits, and names them', async () => {
  const changes = Array.from({ length: LIMITS.changesPerPush + 1 }, () => validChange('pots'));
  await expect(push(changes)).rejects.toThrow('at most 500 changes');

  const tooMuch = validChange('payments');
  tooMuch.payload.amountMinor = LIMITS.amountMinor + 1;
  const onceConverted = validChange('expenses');
  Object.assign(onceConverted.payload, { currency: 'USD', rateKind: 'typed', rate: '999999999999' });
  expect((await push([tooMuch, onceConverted])).results).toMatchObject([
    { error: { fields: { amountMinor: 'amountTooLarge' } } },
    { error: { code: 'amount_too_large' } },
  ]);
});
