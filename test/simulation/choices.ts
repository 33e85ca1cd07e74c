import { plusDays, today } from '@fairpenny/core/dates';
import { byPosition } from '@fairpenny/core/members';
import { expenseDraft } from '../../dev/drafts';
import { rowsOf } from '../support/people';

/** What a person could pick on this phone, from what it shows now. */
export function choicesOn(phone, random) {
  const any = async (table, keep = (row) => !row.deleted) =>
    random.pick((await rowsOf(phone, table)).filter(keep));
  const day = () => plusDays(today(), -random.below(70));
  const amount = () => random.between(1, 20_000);

  async function group(id?) {
    const row = await any('groups', (candidate) => (id ? candidate.id === id : !candidate.deleted));
    const members = (await rowsOf(phone, 'members'))
      .filter((member) => member.scopeId === row?.id)
      .sort(byPosition);
    return members.length > 0
      ? { ...row, members, memberIds: members.map((member) => member.id) }
      : undefined;
  }

  function expense(inGroup) {
    const first = random.pick(inGroup.memberIds);
    const sharing = inGroup.memberIds.filter((id) => id === first || random.chance(70));
    const abroad = random.chance(25) && {
      currency: 'JPY',
      rate: '0.0062',
      rateKind: random.pick(['typed', 'estimated']),
    };
    return expenseDraft(inGroup, amount() * (random.chance(10) ? -1 : 1), {
      description: `Expense ${random.below(1e6)}`,
      date: day(),
      paidBy: random.pick(inGroup.memberIds),
      splitMode: 'shares',
      shares: sharing.map((memberId) => ({ memberId, value: String(random.between(1, 3)) })),
      ...abroad,
    });
  }

  const budgetId = async () => (random.chance(60) && (await any('households'))?.id) || phone.userId;
  const schedule = () => ({
    seriesId: random.uuid(),
    frequency: 'monthly',
    startDate: day(),
    endDate: null,
    dayOfMonth: null,
  });

  return { any, day, amount, group, expense, budgetId, schedule };
}
