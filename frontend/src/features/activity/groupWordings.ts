import type { Member } from '@fairpenny/core/members';
import type { Row } from '@fairpenny/core/tables';
import { t } from 'i18next';
import { rateText } from '../rates/rateText';
import type { Activity, Wording, WordingContext, Wordings } from './wording';

export const quoted = (text: string): string => t('activity.quoted', { text });

const yesOrNo = (value: boolean): string => t(value ? 'common.yes' : 'common.no');

function partsText(
  parts: readonly { memberId: string; amountMinor: number }[],
  currency: string,
  { nameOf, format }: WordingContext,
): string {
  return parts
    .map((part) => `${nameOf(part.memberId)} ${format.money(part.amountMinor, currency)}`)
    .join('\n');
}

function defaultSplitText(
  { defaultSplit }: Row<'groups'>,
  { nameOf, format }: Pick<WordingContext, 'nameOf' | 'format'>,
): string {
  if (!defaultSplit) return '';
  const { splitMode, shares } = defaultSplit;
  const parts = shares.map(({ memberId, value }) =>
    splitMode === 'equal' ? nameOf(memberId) : `${nameOf(memberId)} ${format.number(Number(value))}`,
  );
  return [t(`expenses.split.modes.${splitMode}`), ...parts].join('\n');
}

const expenses: Wording<'expenses'> = {
  subject: (expense) => quoted(expense.description),
  amount: (expense, { format }) => format.money(expense.amountMinor, expense.currency),
  fields: (expense, context) => ({
    [t('common.description')]: expense.description,
    [t('common.amount')]: context.format.money(expense.amountMinor, expense.currency),
    [t('activity.fields.converted')]:
      expense.rateKind === 'same'
        ? ''
        : context.format.money(expense.groupAmountMinor, expense.groupCurrency),
    [t('activity.fields.rate')]:
      expense.rateKind === 'same' ? '' : rateText(expense.rate, expense.currency, expense.groupCurrency),
    [t('common.date')]: context.format.day(expense.date),
    [t('common.category')]: t(`common.categories.${expense.categoryId}`),
    [t('activity.fields.paidBy')]:
      expense.payers.length > 1
        ? partsText(expense.payers, expense.currency, context)
        : context.nameOf(expense.payers[0]?.memberId ?? null),
    [t('activity.fields.split')]: partsText(expense.shares, expense.groupCurrency, context),
    [t('common.note')]: expense.note,
  }),
  sentence({ kind, createdBy, before, after }) {
    if (kind !== 'edited' || createdBy || before?.rateKind === after.rateKind) return undefined;
    return t(after.rateKind === 'pinned' ? 'activity.ratePinned' : 'activity.rateFinal', {
      subject: quoted(after.description),
    });
  },
  open: ({ scopeId, refId }, navigator) =>
    navigator.navigate('Expense', { groupId: scopeId, expenseId: refId }),
};

const payments: Wording<'payments'> = {
  subject: (payment, { nameOf }) =>
    t('activity.subjects.payment', { from: nameOf(payment.fromMemberId), to: nameOf(payment.toMemberId) }),
  amount: (payment, { format }) => format.money(payment.amountMinor, payment.groupCurrency),
  fields: (payment, { format, nameOf }) => ({
    [t('common.amount')]: format.money(payment.amountMinor, payment.groupCurrency),
    [t('settling.from')]: nameOf(payment.fromMemberId),
    [t('settling.to')]: nameOf(payment.toMemberId),
    [t('common.date')]: format.day(payment.date),
    [t('common.note')]: payment.note,
    [t('activity.fields.confirmed')]: payment.confirmed ? t('common.yes') : '',
  }),
  sentence: ({ kind, after }, actor, context) =>
    kind === 'created'
      ? t('activity.recorded', { ...actor, subject: payments.subject(after, context) })
      : undefined,
  open: ({ scopeId, refId }, navigator) =>
    navigator.navigate('Payment', { groupId: scopeId, paymentId: refId }),
};

function membershipEvent({ createdBy, before, after }: Activity<'members'>) {
  if (!before) return after.userId && after.userId === createdBy ? 'joined' : undefined;
  if (after.userId && !before.userId) return 'tookOver';
  if (after.erased && !before.erased) return 'erased';
  if (before.userId && !after.userId) return before.userId === createdBy ? 'left' : 'removed';
  if (before.active !== after.active) return after.active ? 'returned' : 'movedOut';
  return before.name === after.name ? undefined : 'renamed';
}

const members: Wording<'members'> = {
  subject: (member: Member) => member.name,
  sentence(activity, actor) {
    const event = (activity.kind === 'created' || activity.kind === 'edited') && membershipEvent(activity);
    return event
      ? t(`activity.members.${event}`, {
          ...actor,
          name: activity.after.name,
          earlier: activity.before?.name,
        })
      : undefined;
  },
};

/** Comments and receipts lead to the expense that they belong to. */
const onExpense = (what: 'comment' | 'receipt'): Wording<'comments' | 'photos'> => ({
  subject: (row, { nameOf }) => t(`activity.subjects.${what}`, { expense: quoted(nameOf(row.expenseId)) }),
  open: ({ scopeId, after }, navigator) =>
    navigator.navigate('Expense', {
      groupId: scopeId,
      expenseId: after.expenseId,
      show: what === 'comment' ? 'comments' : undefined,
    }),
});

export const groupWordings: Wordings = {
  expenses,
  payments,
  members,
  photos: onExpense('receipt'),
  comments: { ...onExpense('comment'), fields: (comment) => ({ [t('activity.fields.text')]: comment.text }) },
  groups: {
    subject: (group) => t('activity.subjects.group', { name: quoted(group.name) }),
    fields: (group, { format, nameOf }) => ({
      [t('common.name')]: group.name,
      [t('groups.type')]: t(`groups.types.${group.type}`),
      [t('common.currency')]: group.currency,
      [t('activity.fields.start')]: group.startDate ? format.day(group.startDate) : '',
      [t('activity.fields.end')]: group.endDate ? format.day(group.endDate) : '',
      [t('activity.fields.openUntilRepaid')]: yesOrNo(group.openUntilRepaid),
      [t('activity.fields.defaultSplit')]: defaultSplitText(group, { format, nameOf }),
    }),
    sentence: ({ kind, after }, actor) =>
      kind === 'created' ? t('activity.founded', { ...actor, subject: quoted(after.name) }) : undefined,
    open: ({ scopeId }, navigator) => navigator.navigate('GroupSettings', { groupId: scopeId }),
  },
};
