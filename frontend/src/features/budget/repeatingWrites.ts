import {
  filedLike,
  FIRST_DAY,
  plannedBetween,
  reachInDays,
  recogniseCharges,
  termsOf,
  type Charge,
  type PlannedItem,
  type Rule,
} from '@fairpenny/core/budgeting';
import { plusDays, today, type Day } from '@fairpenny/core/dates';
import { nextOccurrence, splitSchedule } from '@fairpenny/core/repeating';
import type { Content, Row } from '@fairpenny/core/tables';
import type { Db } from '../../shared/database/open';
import type { Draft, Edit } from '../../shared/store/edit';
import { postDue } from './posting';
import { readSeries } from './repeating';
import { saveChangeTo } from './rowWrites';

/** `date` is that of the first occurrence. */
export type RuleDetails = Charge & Pick<Rule, 'frequency' | 'endDate' | 'isSubscription'>;

/** Someone who imports a statement and then sets up the rent has still paid it only once. */
async function matchStoredCharges(edit: Edit, rule: Rule): Promise<void> {
  const charges = await edit.db
    .selectFrom('transactions')
    .selectAll()
    .where((where) => where.and({ scopeId: rule.scopeId, deleted: false }))
    .where('date', '>=', plusDays(rule.startDate, -reachInDays(rule)))
    .where('seriesId', 'is', null)
    .where('source', '!=', 'group')
    .execute();
  const found = recogniseCharges({ rules: [rule], overrides: [], entries: [] }, charges);
  await edit.saveAll(
    'transactions',
    charges.flatMap((charge, index) =>
      found[index]?.occurrenceId ? { ...charge, ...found[index], ...filedLike(rule, charge) } : [],
    ),
  );
}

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
  await matchStoredCharges(edit, rule);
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

async function cutOff(edit: Edit, rules: readonly Rule[], fromDay: Day): Promise<void> {
  for (const rule of rules) {
    const { past } = splitSchedule(rule, fromDay);
    await (past ? edit.save('recurringRules', past) : edit.remove('recurringRules', [rule]));
  }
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
  await cutOff(edit, hasPast ? rules : rules.filter(({ id }) => id !== rule.id), occurrenceDate);
  await edit.save('recurringRules', { ...(hasPast ? {} : rule), ...successorOf(item, details) });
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
  await cutOff(edit, rules, fromDay);
  await postDue(edit, rule.scopeId);
  return async (undo) => {
    await undo.restore('recurringRules', rules);
    await undo.saveAll(
      'recurringRules',
      rules.map((earlier) => ({ ...earlier, version: undefined })),
    );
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
