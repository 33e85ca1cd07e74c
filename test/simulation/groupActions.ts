import { tokenIn } from '@fairpenny/core/api/invites';
import { today } from '@fairpenny/core/dates';
import { restoreFromHistory } from '../../frontend/src/features/activity/writes';
import { deleteComment, editComment, postComment } from '../../frontend/src/features/comments/writes';
import { postSeries } from '../../frontend/src/features/expenses/posting';
import {
  addPeople,
  createGroup,
  setGroupPreference,
  updateGroup,
} from '../../frontend/src/features/groups/writes';
import { changeMember, deletePlaceholder, depart } from '../../frontend/src/features/people/writes';
import { recordPayment } from '../../frontend/src/features/settling/writes';

const GROUP = {
  name: 'Trip',
  type: 'trip',
  currency: 'EUR',
  openUntilRepaid: true,
  startDate: null,
  endDate: null,
  defaultSplit: null,
};

const anyOf =
  (table, keep?) =>
  ({ choose }) =>
    choose.any(table, keep);
const aGroup = ({ choose }) => choose.group();

/** Each action is `[weight, what it needs, what it does with that]`. */
export const GROUP_ACTIONS = {
  createGroup: [
    2,
    anyOf('members', (member) => member.userId),
    ({ phone, edit }, known) => {
      const people = [
        { name: phone.displayName, userId: phone.userId },
        { name: 'Guest', userId: null },
      ];
      return edit((it) =>
        createGroup(it, GROUP, known.userId === phone.userId ? people : [...people, known]),
      );
    },
  ],
  editGroup: [
    2,
    anyOf('groups'),
    ({ edit, random }, group) =>
      edit((it) =>
        updateGroup(
          it,
          {
            ...group,
            name: `Trip ${random.below(1e6)}`,
            currency: random.chance(30) ? 'USD' : group.currency,
          },
          [],
        ),
      ),
  ],
  addPlaceholder: [
    2,
    aGroup,
    ({ edit, random }, group) =>
      edit((it) => addPeople(it, group.id, [{ name: `Guest ${random.below(1e6)}`, userId: null }])),
  ],
  moveOutOrBack: [
    2,
    anyOf('members'),
    ({ phone }, member) => changeMember(phone.store, member, { active: !member.active }),
  ],
  deletePlaceholder: [
    1,
    anyOf('members', (member) => !member.userId),
    ({ phone }, member) => deletePlaceholder(phone.store, member),
  ],
  leaveOrRemove: [
    3,
    anyOf('members', (member) => member.userId),
    ({ phone, random }, member) =>
      depart(phone.store, member, { wrongClaim: member.claimed && random.chance(50) }),
  ],
  invite: [
    3,
    anyOf('members'),
    async ({ phone, world }, { scopeId }) => {
      const { url } = await phone.api.call({ method: 'POST', url: '/invites', data: { scopeId } });
      world.inviteTokens.push(tokenIn(url));
    },
  ],
  joinOrClaim: [
    5,
    ({ world, random }) => random.pick(world.inviteTokens),
    async ({ phone, random }, token) => {
      const { places } = await phone.api.call({ method: 'POST', url: '/invites/preview', data: { token } });
      await phone.api.call({
        method: 'POST',
        url: '/invites/accept',
        data: { token, memberId: random.chance(75) ? random.pick(places)?.id : null },
      });
    },
  ],
  archive: [
    1,
    aGroup,
    ({ phone, random }, group) => setGroupPreference(phone.store, group.id, { archived: random.chance(50) }),
  ],

  addExpense: [
    12,
    aGroup,
    ({ edit, choose }, group) => edit((it) => it.save('expenses', choose.expense(group))),
  ],
  editExpense: [
    10,
    anyOf('expenses'),
    async ({ edit, choose }, expense) => {
      const group = await choose.group(expense.scopeId);
      // A refused push can take a lost group off the screen before a pull drops its expenses.
      if (!group) return;
      await edit((it) =>
        it.save('expenses', { ...expense, ...choose.expense(group), seriesId: expense.seriesId }),
      );
    },
  ],
  restoreEdit: [
    2,
    anyOf('activities', ({ before, refTable }) => before && refTable === 'expenses'),
    ({ phone }, entry) =>
      restoreFromHistory(phone.store, entry, entry.kind === 'overruled' ? entry.after : entry.before),
  ],
  repeatExpense: [
    1,
    aGroup,
    ({ edit, choose }, group) => {
      const schedule = choose.schedule();
      return edit((it) =>
        it.save('repeatingExpenses', {
          ...choose.expense(group),
          ...schedule,
          id: schedule.seriesId,
          periodsLate: 0,
        }),
      );
    },
  ],
  postRepeatingExpenses: [
    3,
    anyOf('repeatingExpenses', () => true),
    ({ edit }, rule) => edit((it) => postSeries(it, rule, today())),
  ],
  pay: [
    4,
    aGroup,
    async ({ phone, choose, random }, group) => {
      const [fromMemberId, toMemberId] = [random.pick(group.memberIds), random.pick(group.memberIds)];
      if (fromMemberId !== toMemberId)
        await recordPayment(phone.store, group, { fromMemberId, toMemberId, amountMinor: choose.amount() });
    },
  ],
  editPayment: [
    2,
    anyOf('payments'),
    ({ edit, choose }, payment) =>
      edit((it) => it.save('payments', { ...payment, amountMinor: choose.amount() })),
  ],

  attachReceipt: [
    2,
    anyOf('expenses'),
    ({ edit }, { scopeId, id }) =>
      edit((it) => it.save('photos', { scopeId, expenseId: id, kind: 'image', storageKey: null })),
  ],
  comment: [
    4,
    anyOf('expenses'),
    ({ phone, random }, expense) => postComment(phone.store, expense, `Comment ${random.below(1e6)}`),
  ],
  changeComment: [
    2,
    anyOf('comments'),
    ({ phone, random }, comment) =>
      random.chance(60)
        ? editComment(phone.store, comment, `Reworded ${random.below(1e6)}`)
        : deleteComment(phone.store, comment),
  ],
};
