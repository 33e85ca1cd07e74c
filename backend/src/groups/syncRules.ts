import { isDeepStrictEqual } from 'node:util';
import { AppError } from '@fairpenny/core/errors';
import { balanceOf, totalsOf } from '@fairpenny/core/settling';
import { changesTo } from '@fairpenny/core/sync';
import type { Row } from '@fairpenny/core/tables';
import { scopesOf } from '../sync/queries';
import type { Effect, Guard, SyncRules } from '../sync/rules';
import type { Work } from '../sync/work';
import { bankAccountOf } from './admit';
import { departures } from './departures';
import { members } from './members';
import { assertOwner } from './owner';

async function ledgerOf(work: Work, groupId: string): Promise<[Row<'expenses'>[], Row<'payments'>[]]> {
  return [
    await work.list('expenses', groupId, { deleted: false }),
    await work.list('payments', groupId, { deleted: false }),
  ];
}

const groups: Guard<'groups'> = async ({ work, row, previous, actorId }) => {
  if (!previous) return row;
  if (row.currency !== previous.currency && (await ledgerOf(work, row.id)).flat().length > 0)
    throw new AppError('currency_fixed');
  if (row.deleted === previous.deleted) return row;

  await assertOwner(work, row.id, actorId);
  if (row.deleted && totalsOf(...(await ledgerOf(work, row.id))).some((totals) => balanceOf(totals) !== 0)) {
    throw new AppError('group_not_settled');
  }
  return row;
};

const households: Guard<'households'> = async ({ work, row, previous, actorId }) => {
  if (previous && row.deleted !== previous.deleted) await assertOwner(work, row.id, actorId);
  return row;
};

/** Members carry their user's IBAN, so that the transfer QR works offline. */
const copyBankAccounts: Effect = async (work, changes) => {
  for (const { before, after } of changesTo('profiles', changes)) {
    if (!before || !after || isDeepStrictEqual(bankAccountOf(before), bankAccountOf(after))) continue;
    const groupIds = (await scopesOf(work.db, after.id))
      .filter(({ kind }) => kind === 'group')
      .map(({ id }) => id);
    await work.lock(groupIds);
    for (const groupId of groupIds) {
      const [place] = await work.list('members', groupId, { userId: after.id });
      if (place) await work.put('members', { ...place, bankAccount: bankAccountOf(after) });
    }
  }
};

export const groupRules: SyncRules = {
  guards: { groups, households, members, departures },
  effects: [copyBankAccounts],
};
