import { compareText, groupBy } from '../collections';
import { plusDays, type Day } from '../dates';
import { occurrencesBetween } from '../repeating';
import { hasMovedOut } from '../sync';
import { GENERATED, type Row, type Terms } from '../tables';

export const FIRST_DAY = '1970-01-01';

export type Rule = Row<'recurringRules'>;

/** All that a budget knows about its repeating items. */
export interface Plan {
  rules: Rule[];
  overrides: Row<'recurringOverrides'>[];
  /** The transactions that name a series, deleted ones included. */
  entries: Row<'transactions'>[];
}

export interface PlannedItem extends Terms {
  id: string;
  date: Day;
  /** The day that the rule gives, which "this one only" may have moved. */
  occurrenceDate: Day;
  rule: Rule;
  changed: boolean;
  /** `paid` when a charge has taken its place, wherever that counts now. `deleted` when a person deleted its posting. */
  state: 'due' | 'posted' | 'paid' | 'skipped' | 'deleted';
  transactionId: string | null;
}

export function termsOf({
  description,
  amountMinor,
  currency,
  categoryId,
  isTransfer,
  payerId,
}: Terms): Terms {
  return { description, amountMinor, currency, categoryId, isTransfer, payerId };
}

/** Each series' rules in the order in which they take over from one another. */
export function seriesOf(rules: readonly Rule[]): Rule[][] {
  const ordered = [...rules].sort(
    (a, b) => compareText(a.startDate, b.startDate) || a.updatedAt - b.updatedAt || compareText(a.id, b.id),
  );
  return [...groupBy(ordered, (rule) => rule.seriesId).values()];
}

const PERIOD_DAYS = { weekly: 7, monthly: 31, yearly: 366 };

/**
 * Those of every period that the days touch, since an occurrence keeps its id when its rule gets another day. Two
 * people may each have changed "this and future": a rule yields to the next, and a period runs once.
 */
function occurrencesOf(series: Rule[], firstDay: Day, lastDay: Day): Map<string, { date: Day; rule: Rule }> {
  const margin = Math.max(...series.map(({ frequency }) => PERIOD_DAYS[frequency]));
  const [from, to] = [plusDays(firstDay, -margin), plusDays(lastDay, margin)];
  const found = new Map<string, { date: Day; rule: Rule }>();
  series.forEach((rule, index) => {
    const takeover = series[index + 1]?.startDate;
    const last = takeover && takeover <= to ? plusDays(takeover, -1) : to;
    for (const { id, date } of occurrencesBetween(rule, from, last))
      if (!found.has(id)) found.set(id, { date, rule });
  });
  return found;
}

/** The occurrences that fall between two days, oldest first, and what has become of each. */
export function plannedBetween({ rules, overrides, entries }: Plan, from: Day, to: Day): PlannedItem[] {
  const within = ({ date }: { date: Day }): boolean => date >= from && date <= to;
  const reach = [from, to, ...overrides.filter(within).map((moved) => moved.occurrenceDate)].sort();
  const overridesById = new Map(overrides.map((override) => [override.id, override]));
  const postings = new Map(entries.map((entry) => [entry.id, entry]));
  const charges = new Map(
    entries
      .filter((entry) => !entry.deleted || hasMovedOut(entry))
      .map((entry) => [entry.occurrenceId, entry]),
  );

  function outcomeOf(id: string): Pick<PlannedItem, 'state' | 'transactionId'> {
    const [charge, posting] = [charges.get(id), postings.get(id)];
    if (charge) return { state: 'paid', transactionId: charge.id };
    if (posting && posting.updatedAt !== GENERATED)
      return { state: posting.deleted ? 'deleted' : 'posted', transactionId: id };
    if (overridesById.get(id)?.skipped) return { state: 'skipped', transactionId: null };
    return posting && !posting.deleted
      ? { state: 'posted', transactionId: id }
      : { state: 'due', transactionId: null };
  }

  return seriesOf(rules)
    .flatMap((series) => [...occurrencesOf(series, reach[0] ?? from, reach.at(-1) ?? to)])
    .map(([id, { date, rule }]): PlannedItem => {
      const override = overridesById.get(id);
      const own = override?.amountMinor ? { ...override, amountMinor: override.amountMinor } : undefined;
      return {
        ...termsOf(own ?? rule),
        id,
        date: own?.date ?? date,
        occurrenceDate: date,
        rule,
        changed: Boolean(own),
        ...outcomeOf(id),
      };
    })
    .filter(within)
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id));
}

/** Where to cut a series so that all stays which falls before a day, even an occurrence that was brought forward. */
export function cutDayOf(series: Pick<Plan, 'rules' | 'overrides'>, day: Day): Day {
  return plannedBetween({ ...series, entries: [] }, FIRST_DAY, plusDays(day, -1)).reduce(
    (cut, { occurrenceDate }) => (occurrenceDate < cut ? cut : plusDays(occurrenceDate, 1)),
    day,
  );
}

/** What must be written so that the postings which no person has touched are just those that the plan gives. */
export function postingsFor(plan: Plan, today: Day): { post: PlannedItem[]; retract: Row<'transactions'>[] } {
  const untouched = plan.entries.filter((entry) => !entry.deleted && entry.updatedAt === GENERATED);
  const standing = new Map(untouched.map((entry) => [entry.id, entry]));
  // A co-owner further east has rightly posted what is still tomorrow's here.
  const horizon = untouched.reduce((last, { date }) => (date > last ? date : last), today);
  const wanted = plannedBetween(plan, FIRST_DAY, horizon).filter(
    ({ state, date }) => state === 'posted' || (state === 'due' && date <= today),
  );
  const wantedIds = new Set(wanted.map((item) => item.id));
  const contentOf = (entry: Terms & { date: Day }): string => JSON.stringify([termsOf(entry), entry.date]);
  return {
    post: wanted.filter(
      (item) => item.state === 'due' || contentOf(standing.get(item.id) ?? item) !== contentOf(item),
    ),
    retract: untouched.filter((entry) => !wantedIds.has(entry.id)),
  };
}
