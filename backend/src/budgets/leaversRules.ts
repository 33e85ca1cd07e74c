import { cutDayOf, seriesOf } from '@fairpenny/core/budgeting';
import { dayOf, plusDays } from '@fairpenny/core/dates';
import type { Member } from '@fairpenny/core/members';
import { splitSchedule } from '@fairpenny/core/repeating';
import { changesTo } from '@fairpenny/core/sync';
import type { Effect } from '../sync/rules';
import type { Work } from '../sync/work';

async function endRulesOf(work: Work, { id: payerId, scopeId }: Member): Promise<void> {
  const tomorrow = plusDays(dayOf(work.now), 1);
  const overrides = await work.list('recurringOverrides', scopeId, { deleted: false });
  for (const rules of seriesOf(await work.list('recurringRules', scopeId, { payerId, deleted: false }))) {
    const cutDay = cutDayOf({ rules, overrides }, tomorrow);
    for (const before of rules) {
      const { past, future } = splitSchedule(before, cutDay);
      if (!future) continue;
      const after = past ?? { ...before, deleted: true };
      await work.put('recurringRules', after);
      work.record({ kind: 'lapsed', table: 'recurringRules', before, after, actorId: null });
    }
  }
}

/** What a person pays or receives stops repeating in a household when they leave it. */
export const endLeaversRules: Effect = async (work, changes) => {
  for (const { scopeId, before, after } of changesTo('members', changes)) {
    // After a wrong claim, the place waits for the person whom it was meant for.
    const hasLeft = before?.userId && after && !after.userId && (after.formerUserId || after.erased);
    if (hasLeft && (await work.scope(scopeId))?.kind === 'household') await endRulesOf(work, after);
  }
};
