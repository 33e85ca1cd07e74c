import { isDeepStrictEqual } from 'node:util';
import { fixedCopyOf, shareIdOf, sharesIn, type Sharer } from '@fairpenny/core/budgeting';
import { unique } from '@fairpenny/core/collections';
import type { Row } from '@fairpenny/core/tables';
import { findRates } from '../rates/queries';
import { scopesOf } from '../sync/queries';
import type { Work } from '../sync/work';
import { householdOf, householdsNamedBy } from './sharers';

type Share = Row<'transactions'>;

const preload = (work: Work, keys: readonly { scopeId: string; id: string }[]): Promise<void> =>
  work.preload(keys.map(({ scopeId, id }) => ({ table: 'transactions', scopeId, rowId: id })));

/** A user's shares in a household, or their fixed copies in their own budget. */
export const storedShares = (work: Work, budgetId: string, userId: string): Promise<Share[]> =>
  work.list('transactions', budgetId, { source: 'group', createdBy: userId, deleted: false });

export const ofPlace =
  (groupId: string, memberId: string) =>
  ({ share }: Share): boolean =>
    share?.groupId === groupId && share.memberId === memberId;

export async function storeShares(work: Work, shares: readonly Share[]): Promise<void> {
  await preload(work, shares);
  for (const share of shares) {
    if (!isDeepStrictEqual(await work.get('transactions', share.scopeId, share.id), share))
      await work.put('transactions', share);
  }
}

/** Empties the rows too, since co-owners' devices keep a deleted one. */
export async function withdrawShares(
  work: Work,
  userId: string,
  keys: readonly { scopeId: string; id: string }[],
): Promise<void> {
  await preload(work, keys);
  for (const { scopeId, id } of keys) {
    const row = await work.get('transactions', scopeId, id);
    if (row?.source !== 'group' || row.deleted || row.createdBy !== userId) continue;
    await work.put('transactions', {
      ...row,
      deleted: true,
      description: '',
      categoryId: null,
      amountMinor: 0,
      convertedMinor: 0,
      share: null,
    });
  }
}

interface Extent {
  /** Without it, all of the group's expenses. */
  only?: readonly Row<'expenses'>[];
  /** Households that the user may be joining in this very transaction. */
  alsoHouseholdIds?: readonly string[];
}

/** Brings one place's shares up to date in its user's households. One that they have left keeps what it has. */
export async function sendShares(
  work: Work,
  groupId: string,
  sharer: Sharer,
  { only, alsoHouseholdIds = [] }: Extent = {},
): Promise<void> {
  const { userId, memberId } = sharer;
  // Any household may hold shares from an earlier route, even one that changed while the user was out of the group.
  const held = only
    ? []
    : (await scopesOf(work.db, userId)).filter(({ kind }) => kind === 'household').map(({ id }) => id);
  for (const budgetId of unique([
    ...householdsNamedBy(sharer.routeSteps, userId),
    ...held,
    ...alsoHouseholdIds,
  ])) {
    const household = await householdOf(work, userId, budgetId);
    if (!household) continue;
    const [place] = await work.list('members', budgetId, { userId });
    const shares = await sharesIn(
      { budgetId, currency: household.baseCurrency, payerId: place?.id ?? null },
      sharer,
      only ?? (await work.list('expenses', groupId, { deleted: false })),
      (needs) => findRates(work.db, needs),
    );
    const earlier = only
      ? only.map((expense) => ({ scopeId: budgetId, id: shareIdOf(groupId, expense.id, memberId) }))
      : (await storedShares(work, budgetId, userId)).filter(ofPlace(groupId, memberId));
    const current = new Set(shares.map((share) => share.id));
    await withdrawShares(
      work,
      userId,
      earlier.filter(({ id }) => !current.has(id)),
    );
    await storeShares(work, shares);
  }
}

/** The device derives a user's own shares from the group's expenses, which it is about to lose. */
export async function leaveFixedCopies(work: Work, groupId: string, sharer: Sharer): Promise<void> {
  const { userId } = sharer;
  const profile = await work.get('profiles', userId, userId);
  if (!profile) return;
  const shares = await sharesIn(
    { budgetId: userId, currency: profile.baseCurrency, payerId: null },
    sharer,
    await work.list('expenses', groupId, { deleted: false }),
    (needs) => findRates(work.db, needs),
  );
  await storeShares(
    work,
    shares.map((share) => fixedCopyOf(share, userId)),
  );
}
