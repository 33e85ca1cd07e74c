import { parseArgs } from 'node:util';
import { simulate, startSimulationServer } from './simulate';

const { from, seeds } = parseArgs({
  options: { from: { type: 'string', default: '1' }, seeds: { type: 'string', default: '100' } },
}).values;
const server = await startSimulationServer();
const tally = { passed: 0, failed: 0, changes: 0 };

for (let seed = Number(from); seed < Number(from) + Number(seeds); seed += 1) {
  try {
    tally.changes += (await simulate(server, seed)).changes;
    tally.passed += 1;
  } catch (error) {
    console.error(error);
    tally.failed += 1;
  }
}

await server.close();
console.log(`${tally.changes} saved changes\n${tally.passed} passed, ${tally.failed} failed`);
process.exitCode = Math.min(tally.failed, 1);
