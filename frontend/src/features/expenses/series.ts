import { plusDays, plusMonths, type Day } from '@fairpenny/core/dates';
import { endBefore, successorIdOf, type DatedExpense } from '@fairpenny/core/expenses';
import { computedId } from '@fairpenny/core/ids';
import {
  moveSchedule,
  nextOccurrence,
  occurrencesBetween,
  splitSchedule,
  type Occurrence,
  type Schedule,
} from '@fairpenny/core/repeating';
import type { Row } from '@fairpenny/core/tables';
import isEqual from 'fast-deep-equal';
import type { Db } from '../../shared/database/open';
import type { Draft, Edit } from '../../shared/store/edit';
import { postSeries, readPosted, type RepeatingExpense } from './posting';

export type Repeat = Pick<Schedule, 'frequency' | 'endDate'>;

type Expense = Row<'expenses'>;
type Terms = DatedExpense & { scopeId: string };

/** After 28 years, weekdays and leap days fall on the same dates again. */
const CALENDAR_CYCLE_MONTHS = 28 * 12;

const LABELS = ['description', 'note', 'categoryId'] as const;
const SUBSTANCE = ['date', 'amountMinor', 'currency', 'rate', 'splitMode', 'payers', 'shares'] as const;

type Labels = Partial<Pick<Expense, (typeof LABELS)[number]>>;

const startingOn = (startDate: Day, seriesId: string, repeat: Repeat): Schedule => ({
  ...repeat,
  seriesId,
  startDate,
  dayOfMonth: null,
});

const firstIdOf = (schedule: Schedule): string | undefined =>
  nextOccurrence(schedule, schedule.startDate)?.id;

const withoutEnds = (schedule: Schedule): Schedule => ({
  ...schedule,
  startDate: plusMonths(schedule.startDate, -CALENDAR_CYCLE_MONTHS),
  endDate: null,
});

/** The schedule from its first occurrence after that expense, which may lie before the schedule's start. */
function following(schedule: Schedule, { id, date }: Pick<Expense, 'id' | 'date'>): Schedule {
  const endless = withoutEnds(schedule);
  const next = nextOccurrence(endless, plusDays(date, 1));
  const { future } = splitSchedule(endless, plusDays(next?.id === id ? next.date : date, 1));
  return { ...(future ?? schedule), endDate: schedule.endDate };
}

function saveRule(edit: Edit, terms: Terms, schedule: Schedule, version?: string): Promise<RepeatingExpense> {
  const { seriesId, frequency, startDate, endDate, dayOfMonth, periodsLate = 0 } = schedule;
  const timing = { seriesId, frequency, startDate, endDate, dayOfMonth, periodsLate };
  return edit.save('repeatingExpenses', { ...terms, ...timing, id: seriesId, version });
}

/** Sets a series' last day. What was posted for later days is taken back, unless a person has touched it. */
export async function endSeries(
  edit: Edit,
  rule: RepeatingExpense,
  endDate: Day | null,
  today: Day,
): Promise<void> {
  const current = await edit.get('repeatingExpenses', rule.scopeId, rule.id);
  await postSeries(edit, await edit.save('repeatingExpenses', { ...(current ?? rule), endDate }), today);
}

/** The rule with its next occurrence on that date. There is none if someone has stopped it meanwhile. */
function goingOn(rule: Schedule, next: Occurrence | null, date: Day): Schedule {
  if (!next) return { ...rule, startDate: date, dayOfMonth: null };
  return (next.date === date && splitSchedule(rule, date).future) || moveSchedule(rule, next, date);
}

/** Starts a series on the date of `terms`, or with `rule` changes one from its next occurrence on. */
export async function saveUpcoming(
  edit: Edit,
  terms: Terms,
  repeat: Repeat,
  today: Day,
  rule?: RepeatingExpense,
): Promise<void> {
  if (rule) {
    await postSeries(edit, rule, today);
    const next = nextOccurrence(rule, plusDays(today, 1));
    const schedule = { ...goingOn(rule, next, terms.date), ...repeat };
    const holder = await edit.get('expenses', rule.scopeId, firstIdOf(schedule) ?? '');
    // A phone further east may have posted the very occurrence that is being changed.
    const periodIsTaken = holder?.seriesId && holder.id !== next?.id;
    if (rule.frequency === repeat.frequency && !periodIsTaken)
      return postSeries(edit, await saveRule(edit, terms, schedule, rule.version), today);
    await endSeries(edit, rule, endBefore(terms.date, today), today);
  }
  const seriesId = rule ? successorIdOf(rule) : edit.newId();
  return postSeries(edit, await saveRule(edit, terms, startingOn(terms.date, seriesId, repeat)), today);
}

/** The id of the occurrence that an expense is. One that began a series has its own, and stands for the first. */
async function occurrenceIdOf(
  db: Db,
  { id, date }: Expense,
  rule: RepeatingExpense,
): Promise<string | undefined> {
  const nearby = occurrencesBetween(withoutEnds(rule), plusMonths(date, -24), plusMonths(date, 24));
  if (nearby.some((occurrence) => occurrence.id === id)) return id;
  const postedIds = new Set((await readPosted(db, rule)).map((expense) => expense.id));
  const second = nearby.findIndex(
    (occurrence) => postedIds.has(occurrence.id) || occurrence.date >= rule.startDate,
  );
  return nearby[second - 1]?.id;
}

/** The series' own schedule if it can go on, which needs the expense to stay the occurrence that it is. */
async function continued(
  db: Db,
  rule: RepeatingExpense,
  before: Expense,
  date: Day,
  repeat: Repeat,
): Promise<Schedule | undefined> {
  if (rule.frequency !== repeat.frequency) return undefined;
  if (before.date === date) return { ...rule, ...repeat };
  const id = await occurrenceIdOf(db, before, rule);
  const moved = id && moveSchedule({ ...rule, ...repeat }, { id, date: before.date }, date);
  return moved && firstIdOf(moved) === id ? moved : undefined;
}

/** The labels that an edit changes. Null if it changes the money or the date as well. */
function newLabels(before: Expense, draft: Draft<'expenses'>): Labels | null {
  if (SUBSTANCE.some((name) => !isEqual(before[name], draft[name]))) return null;
  const changed = LABELS.filter((name) => before[name] !== draft[name].trim());
  return Object.fromEntries(changed.map((name) => [name, draft[name]]));
}

/** Gives the rule, and what it has posted after that day, new labels. Each keeps its own money. */
async function relabelAfter(edit: Edit, rule: RepeatingExpense, day: Day, labels: Labels): Promise<void> {
  const later = await edit.db
    .selectFrom('expenses')
    .selectAll()
    .where((where) => where.and({ scopeId: rule.scopeId, seriesId: rule.id, deleted: false }))
    .where('date', '>', day)
    .execute();
  await edit.generate(
    'expenses',
    later.map((expense) => ({ ...expense, ...labels })),
  );
  await edit.save('repeatingExpenses', { ...rule, ...labels });
}

/**
 * "This and future": saves an expense and has its series go on like it, leaving earlier occurrences alone. An
 * expense outside any series starts one, and without `repeat` the series ends with this expense.
 */
export async function saveWithFuture(
  edit: Edit,
  draft: Draft<'expenses'>,
  repeat: Repeat | null,
  today: Day,
): Promise<Expense> {
  const { scopeId, date } = draft;
  const before = draft.id ? await edit.get('expenses', scopeId, draft.id) : undefined;
  const rule = before?.seriesId ? await edit.get('repeatingExpenses', scopeId, before.seriesId) : undefined;
  if (!repeat) {
    if (rule && before) await endSeries(edit, rule, before.date, today);
    return edit.save('expenses', draft);
  }

  const kept = rule && before && (await continued(edit.db, rule, before, date, repeat));
  // A new name or end moves no cent, so it must not undo a rise that came after this expense.
  const labels = kept && before && newLabels(before, draft);
  if (rule && labels && (Object.keys(labels).length > 0 || repeat.endDate !== rule.endDate)) {
    await relabelAfter(edit, { ...rule, ...repeat }, date, labels);
    await postSeries(edit, rule, today);
    return edit.save('expenses', draft);
  }

  // Two people who each make the same expense repeat must end up with one series.
  const newSeriesId = before ? computedId(before.id, 'series') : edit.newId();
  const schedule = kept ?? startingOn(date, rule ? successorIdOf(rule) : newSeriesId, repeat);
  const id = draft.id ?? firstIdOf(schedule);
  const expense = await edit.save('expenses', { ...draft, id, seriesId: schedule.seriesId });
  const next = following(schedule, expense);
  // Before its start the series may have run on other days, which a change of the money leaves as they were.
  const future = next.startDate < schedule.startDate ? schedule : next;
  if (rule && before && !kept) await endSeries(edit, rule, endBefore(future.startDate, before.date), today);
  const joining = expense.shares
    .map((share) => share.memberId)
    .filter((memberId) => !before?.shares.some((share) => share.memberId === memberId));
  await postSeries(edit, await saveRule(edit, expense, future), today, { joining, changedFrom: date });
  return expense;
}
