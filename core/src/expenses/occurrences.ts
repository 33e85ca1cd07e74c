// Any device may post an occurrence, perhaps from a rule that somebody has changed or stopped meanwhile. So each
// device also holds what was posted against the rule, and puts right whatever no person has touched.
import isEqual from 'fast-deep-equal';
import { dayOf, plusMonths, type Day } from '../dates';
import type { Member } from '../members';
import { occurrencesBetween, type Occurrence } from '../repeating';
import { GENERATED, type Content, type Row } from '../tables';
import { isLookedUp, needsSameRate, repriced } from './pricing';
import { splitAmong } from './splitAmong';

type Rule = Row<'repeatingExpenses'>;
type Posted = Row<'expenses'>;
export type OccurrenceDraft = Content<'expenses'> & Pick<Posted, 'scopeId' | 'id'>;

export interface SeriesState {
  rule: Rule;
  /** The series' expenses, deleted ones included. */
  posted: readonly Posted[];
  members: readonly Member[];
  today: Day;
  /** Members whom a person has just put into the split, and who therefore join what is posted already. */
  joining?: readonly string[];
  /** The day of the expense that a person has just changed along with all later ones, even those before the start. */
  changedFrom?: Day;
  /** When the group last came back from being deleted. */
  restoredAt: number | null;
}

function draftOf(rule: Rule, { id, date }: Pick<Occurrence, 'id' | 'date'>): OccurrenceDraft {
  const { frequency, startDate, endDate, dayOfMonth, periodsLate, ...row } = rule;
  const { version, deleted, createdAt, createdBy, updatedAt, updatedBy, ...template } = row;
  const keepsItsRate = rule.rateKind === 'same' || rule.rateKind === 'typed';
  return { ...template, id, date, imported: false, rateKind: keepsItsRate ? rule.rateKind : 'estimated' };
}

const isActive = (member: Member | undefined): boolean => Boolean(member?.active && !member.deleted);

/** The rule without those who have moved out. Null when one of them pays, or nobody is left to share it. */
export function amongActive(rule: Rule, members: readonly Member[]): Rule | null {
  const isPresent = (memberId: string): boolean => isActive(members.find(({ id }) => id === memberId));
  const split = rule.payers.every(({ memberId }) => isPresent(memberId)) && splitAmong(rule, isPresent);
  return split ? repriced(rule, rule, split) : null;
}

/** Whether a row stood as it does now both before the expense's day and when the expense was posted. */
const precedes = ({ updatedAt }: Member | Rule, { createdAt, date }: Posted): boolean =>
  updatedAt < createdAt && dayOf(updatedAt) < date;

/** Whether it was posted by a device that had yet to hear of its payer moving out. */
function lacksItsPayer({ rule, members }: SeriesState, posted: Posted): boolean {
  const gone = members.filter((member) => !isActive(member) && precedes(member, posted)).map(({ id }) => id);
  return [rule, posted].every(({ payers }) => payers.some(({ memberId }) => gone.includes(memberId)));
}

/** What a posted occurrence should be, if it is not. Moving out or back in never changes the past. */
function correction(
  { rule, members, joining = [] }: SeriesState,
  occurrence: Pick<Occurrence, 'id' | 'date'>,
  posted: Posted,
): OccurrenceDraft | null {
  const split = splitAmong(rule, (memberId) => {
    const member = members.find(({ id }) => id === memberId);
    // A member's row tells how things stood only if it has not changed since. Otherwise the expense does.
    if (member && precedes(member, posted)) return isActive(member);
    const neverLeft = isActive(member) && member?.updatedAt === member?.createdAt;
    return (
      neverLeft || joining.includes(memberId) || posted.shares.some((share) => share.memberId === memberId)
    );
  });
  if (!split) return null;
  const draft = draftOf(rule, occurrence);
  const hasItsRate = isLookedUp(draft) && isLookedUp(posted) && needsSameRate(draft, posted);
  const wanted = repriced(draft, hasItsRate ? posted : draft, split);
  return isEqual({ ...posted, ...wanted }, posted) ? null : wanted;
}

/** What to write so that a series' expenses follow its rule. */
export function planOccurrences(state: SeriesState): Record<'generate' | 'retract', OccurrenceDraft[]> {
  const { rule, members, today, restoredAt, changedFrom } = state;
  const resumedOn = restoredAt && restoredAt > rule.updatedAt ? dayOf(restoredAt) : rule.startDate;
  const posted = new Map(state.posted.map((expense) => [expense.id, expense]));
  const untouched = new Set(state.posted.filter((row) => row.updatedAt === GENERATED && !row.deleted));
  const generate: OccurrenceDraft[] = [];
  const retract: OccurrenceDraft[] = [];

  // Looks ahead, since a phone further east or an earlier schedule may have posted one that is not due here yet.
  for (const occurrence of occurrencesBetween(rule, rule.startDate, plusMonths(today, 12))) {
    const existing = posted.get(occurrence.id);
    if (existing) {
      if (!untouched.delete(existing)) continue;
      const corrected = correction(state, occurrence, existing);
      if (lacksItsPayer(state, existing)) retract.push(existing);
      else if (corrected) generate.push(corrected);
    } else if (occurrence.date <= today) {
      const current = occurrence.date < resumedOn ? null : amongActive(rule, members);
      // One that is skipped is stored as deleted, so that its payer's return does not bring it after all.
      (current ? generate : retract).push(draftOf(current ?? rule, occurrence));
    }
  }
  for (const expense of untouched) {
    const { date } = expense;
    if (date >= rule.startDate || date > (rule.endDate ?? date) || precedes(rule, expense)) {
      // One that is taken back leaves the series, so that it returns if the rule comes to give it after all.
      retract.push({ ...expense, seriesId: null });
    } else if (changedFrom && date > changedFrom) {
      const corrected = correction(state, expense, expense);
      if (corrected) generate.push(corrected);
    }
  }
  return { generate, retract };
}
