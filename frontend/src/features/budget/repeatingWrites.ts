import {
  cutDayOf,
  FIRST_DAY,
  plannedBetween,
  termsOf,
  type Charge,
  type PlannedItem,
  type Rule,
} from '@fairpenny/core/budgeting';
import { plusDays, today, type Day } from '@fairpenny/core/dates';
import { computedId } from '@fairpenny/core/ids';
import { nextOccurrence, splitSchedule } from '@fairpenny/core/repeating';
import type { Content, Row } from '@fairpenny/core/tables';
import type { Db } from '../../shared/database/open';
import type { Draft, Edit } from '../../shared/store/edit';
import { postDue, readPlan } from './posting';
import { readSeries } from './repeating';
import { saveChangeTo, saveOver } from './rowWrites';

/** `date` is that of the first occurrence. */
export type RuleDetails = Charge & Pick<Rule, 'frequency' | 'endDate' | 'isSubscription'>;

export async function addRule(
  edit: Edit,
  budgetId: string,
  { date, ...details }: RuleDetails,
): Promise<Rule> {
  const rule = await edit.save('recurringRules', {
    ...details,
    scopeId: budgetId,
    seriesId: edit.newId(),
    startDate: date,
    dayOfMonth: null,
  });
  await postDue(edit, budgetId);
  return rule;
}

async function override(
  edit: Edit,
  item: PlannedItem,
  changes: Partial<Content<'recurringOverrides'>>,
): Promise<void> {
  const { id, occurrenceDate, rule } = item;
  const { scopeId, seriesId } = rule;
  const soFar = (await edit.get('recurringOverrides', scopeId, id)) ?? {
    ...termsOf(rule),
    id,
    scopeId,
    seriesId,
    occurrenceDate,
    date: occurrenceDate,
    amountMinor: null,
    skipped: false,
  };
  await saveChangeTo(edit, 'recurringOverrides', soFar, changes);
  await postDue(edit, scopeId);
}

export const changeThisOne = (edit: Edit, item: PlannedItem, charge: Charge): Promise<void> =>
  override(edit, item, { ...termsOf(charge), date: charge.date, skipped: false });

export const setSkipped = (edit: Edit, item: PlannedItem, skipped: boolean): Promise<void> =>
  override(edit, item, { skipped });

function readRules(db: Db, { scopeId, seriesId }: Rule): Promise<Rule[]> {
  return db
    .selectFrom('recurringRules')
    .selectAll()
    .where((where) => where.and({ scopeId, seriesId, deleted: false }))
    .execute();
}

/** Two people who change one state of a rule write the same row, so that the later change counts, as with any edit. */
const successorIdOf = ({ id, updatedAt }: Rule): string => computedId('successor', id, String(updatedAt));

/** Ends the rules before a day, along with any successor that someone gave them meanwhile, and lets `next` take over. */
async function cutOff(
  edit: Edit,
  rules: readonly Rule[],
  fromDay: Day,
  next?: Draft<'recurringRules'> & { id: string },
): Promise<void> {
  for (const rule of rules) {
    const { past, future } = splitSchedule(rule, fromDay);
    const rival = { ...rule, id: successorIdOf(rule) };
    if (rule.id !== next?.id)
      await (past ? edit.save('recurringRules', past) : edit.remove('recurringRules', [rule]));
    if (future && rival.id !== next?.id) await edit.remove('recurringRules', [rival]);
  }
  if (next) await saveOver(edit, 'recurringRules', next);
}

function successorOf(
  { rule, occurrenceDate, date: shownDate }: PlannedItem,
  { date, ...details }: RuleDetails,
): Draft<'recurringRules'> {
  // A date that was left alone keeps the rule's own day, even where a short month or "this one only" hides it.
  const keepsDay = date === shownDate && details.frequency === rule.frequency;
  const { startDate = date, dayOfMonth = null } =
    (keepsDay && splitSchedule(rule, occurrenceDate).future) || {};
  const { frequency, endDate, isSubscription } = details;
  return {
    ...termsOf(details),
    frequency,
    endDate,
    isSubscription,
    scopeId: rule.scopeId,
    seriesId: rule.seriesId,
    startDate,
    dayOfMonth,
  };
}

/** Whether "this and future" would start in or before a period that an earlier occurrence already fills. */
export async function reachesIntoPast(db: Db, item: PlannedItem, details: RuleDetails): Promise<boolean> {
  const successor = successorOf(item, details);
  const firstId = nextOccurrence(successor, successor.startDate)?.id;
  const plan = { rules: await readRules(db, item.rule), overrides: [], entries: [] };
  return plannedBetween(plan, FIRST_DAY, plusDays(item.occurrenceDate, -1)).some(
    ({ id, date }) => id === firstId || date >= successor.startDate,
  );
}

export async function changeThisAndFuture(
  edit: Edit,
  item: PlannedItem,
  details: RuleDetails,
): Promise<void> {
  const { rule, occurrenceDate } = item;
  const rules = await readRules(edit.db, rule);
  const hasPast = splitSchedule(rule, occurrenceDate).past !== null;
  await cutOff(edit, rules, occurrenceDate, {
    ...(hasPast ? { id: successorIdOf(rule) } : rule),
    ...successorOf(item, details),
  });
  if (item.changed) await override(edit, item, { amountMinor: null });
  await postDue(edit, rule.scopeId);
}

/** Ends a series before a day. From `FIRST_DAY`, that deletes it along with what it has posted. Gives the way back. */
export async function stopSeries(
  edit: Edit,
  rule: Rule,
  fromDay: Day,
): Promise<(undo: Edit) => Promise<void>> {
  const rules = await readRules(edit.db, rule);
  const series = { ...(await readPlan(edit.db, rule.scopeId)), rules };
  await cutOff(edit, rules, cutDayOf(series, fromDay));
  const putOff = (await readSeries(edit.db, rule.scopeId, fromDay))
    .flatMap(({ id, upcoming }) => (id === rule.seriesId ? upcoming : []))
    .filter(({ state }) => state === 'due');
  for (const item of putOff) await setSkipped(edit, item, true);
  await postDue(edit, rule.scopeId);
  return async (undo) => {
    await undo.restore('recurringRules', rules);
    await undo.saveAll(
      'recurringRules',
      rules.map((earlier) => ({ ...earlier, version: undefined })),
    );
    for (const item of putOff) await setSkipped(undo, item, false);
    await postDue(undo, rule.scopeId);
  };
}

/** Makes a charge's amount that of its subscription's occurrences still to come. */
export async function adoptPrice(
  edit: Edit,
  { scopeId, seriesId, amountMinor, currency }: Row<'transactions'>,
): Promise<void> {
  const { next, endDate = null } =
    (await readSeries(edit.db, scopeId, today())).find(({ id }) => id === seriesId) ?? {};
  if (next)
    await changeThisAndFuture(edit, next, { ...next.rule, date: next.date, endDate, amountMinor, currency });
}
