import { AppError, hasCode } from '@fairpenny/core/errors';
import { openNodeSqlite } from '../../dev/nodeSqlite';
import { DERIVERS } from '../../frontend/src/application/derivers';
import { callServer } from '../../frontend/src/shared/api/http';
import { Store } from '../../frontend/src/shared/store/store';
import { syncOnce } from '../../frontend/src/shared/sync/engine';

/** A headless device with a clock that can be wrong, a network that can fail, and a battery that can die. */
export async function createPhone(world, open) {
  const { random, sabotage } = world;
  const disk = openNodeSqlite();
  const phone = { online: true, skew: 0, faultPercent: 25, statementsLeft: Infinity, earlierPushes: [] };

  const powered =
    (run) =>
    async (...args) => {
      if (phone.statementsLeft-- <= 0) throw new Error('The battery died');
      return run(...args);
    };
  const sqlite = { ...disk, query: powered(disk.query), execute: powered(disk.execute) };
  const options = {
    derivers: sabotage.derivers?.(DERIVERS) ?? DERIVERS,
    newId: random.uuid,
    clock: () => Date.now() + phone.skew,
  };
  const device = await open({ sqlite, ...options });
  const wire = { ...device.transport, ...sabotage.transport?.(device.transport) };

  const unreliable = (send) => async (request) => {
    const fault = random.chance(phone.faultPercent) && random.pick(['lostRequest', 'lostReply', 'repeated']);
    if (!phone.online || fault === 'lostRequest') throw new AppError('unreachable');
    const [reply] = await Promise.all([send(request), fault === 'repeated' && send(request)]);
    if (fault === 'lostReply') throw new AppError('unreachable');
    return reply;
  };
  const transport = {
    pull: unreliable(wire.pull),
    push: unreliable((request) => (phone.earlierPushes.push(request), wire.push(request))),
  };

  async function signInAgain() {
    const data = { email: device.email, password: device.password };
    await device.api.adopt(
      await callServer(device.api.serverUrl, { method: 'POST', url: '/auth/login', data }),
    );
  }

  async function restart() {
    await disk.execute('rollback').catch(() => undefined);
    phone.store = await Store.open(sqlite, { ...options, userId: device.userId });
  }

  return Object.assign(phone, device, {
    sync: () => syncOnce(phone.store, transport),

    /** Does something as the app would: a refusal is shown and life goes on, and a crash is a restart. */
    async attempt(step) {
      const error = await step().then(
        () => undefined,
        (error) => error,
      );
      const crashed = phone.statementsLeft < 0;
      phone.statementsLeft = Infinity;
      if (crashed) await restart();
      else if (hasCode(error, 'unauthorized')) await signInAgain();
      else if (
        error &&
        (!(error instanceof AppError) ||
          ['server_error', 'invalid_request', 'invalid_row'].includes(error.code))
      )
        throw error;
      return error;
    },
  });
}
