// Recognises a typed or imported charge as one of the budget's repeating items.
import { compareText } from '../collections';
import { dayOf, daysBetween, plusDays, type Day } from '../dates';
import type { Content, Row, Terms } from '../tables';
import { filedLike } from './categories';
import { plannedBetween, seriesOf, type Plan, type PlannedItem, type Rule } from './plan';
import { foldedWords } from '../text';

export type Charge = Terms & { date: Day };
export type Recognition = Pick<
  Content<'transactions'>,
  'seriesId' | 'occurrenceId' | 'isApart' | 'risenFromMinor'
>;

export const UNRECOGNISED: Recognition = {
  seriesId: null,
  occurrenceId: null,
  isApart: false,
  risenFromMinor: null,
};

/** How far apart two amounts may be when the descriptions only overlap, so that "Bike rent" is not the rent. */
const LIKE_AMOUNT_FACTOR = 2;
const TELLING_WORD_LENGTH = 4;

export const MAX_REACH_DAYS = 7;

/** How far from an occurrence a charge may lie and still take its place. */
const reachInDays = ({ frequency }: Rule): number => (frequency === 'weekly' ? 3 : MAX_REACH_DAYS);

interface Worded<T> {
  terms: T;
  words: string[];
}
type Candidate = Worded<Charge> & { found: Recognition };

function worded<T extends Terms>(terms: T): Worded<T> {
  return { terms, words: foldedWords(terms.description) };
}

/** Either of two people may pay one bill, but what each of them earns is their own. */
const areTwoIncomes = (a: Terms, b: Terms): boolean =>
  a.amountMinor > 0 &&
  a.amountMinor !== b.amountMinor &&
  Boolean(a.payerId && b.payerId) &&
  a.payerId !== b.payerId;

/** The less the words agree, the more the amounts must. */
function isLike(a: Worded<Terms>, b: Worded<Terms>): boolean {
  if (a.terms.isTransfer !== b.terms.isTransfer || a.terms.amountMinor > 0 !== b.terms.amountMinor > 0)
    return false;
  if (areTwoIncomes(a.terms, b.terms)) return false;
  const [fewer, more] = a.words.length < b.words.length ? [a.words, b.words] : [b.words, a.words];
  const common = fewer.filter((word) => more.includes(word));
  if (common.length === 0) return false;

  const sameCurrency = a.terms.currency === b.terms.currency;
  if (common.length < fewer.length)
    return (
      sameCurrency &&
      a.terms.amountMinor === b.terms.amountMinor &&
      common.some((word) => word.length >= TELLING_WORD_LENGTH)
    );
  const sizes = [Math.abs(a.terms.amountMinor), Math.abs(b.terms.amountMinor)];
  return (
    fewer.length === more.length ||
    !sameCurrency ||
    Math.max(...sizes) <= Math.min(...sizes) * LIKE_AMOUNT_FACTOR
  );
}

/** A subscription's last real charge. What the rule posted by itself says nothing about the price. */
export function lastChargeOf({ entries }: Plan, seriesId: string): Row<'transactions'> | undefined {
  return entries
    .filter((entry) => entry.seriesId === seriesId && !entry.deleted)
    .filter((entry) => entry.source !== 'recurring' || entry.risenFromMinor !== null)
    .sort((a, b) => compareText(a.date, b.date) || a.createdAt - b.createdAt || b.amountMinor - a.amountMinor)
    .at(-1);
}

/** Pairs charges with open occurrences, the closest in amount first, then the same person's, then the closest in time. */
function takePlaces(plan: Plan, candidates: Candidate[], from: Day, to: Day): void {
  const open = plannedBetween(plan, plusDays(from, -MAX_REACH_DAYS), plusDays(to, MAX_REACH_DAYS)).filter(
    ({ state }) => state === 'due' || state === 'posted',
  );
  const pairs = open.map(worded).flatMap((item) => {
    const { date, rule, amountMinor, payerId } = item.terms;
    const [earliest, latest] = [plusDays(date, -reachInDays(rule)), plusDays(date, reachInDays(rule))];
    return candidates
      .filter(
        (charge) => charge.terms.date >= earliest && charge.terms.date <= latest && isLike(charge, item),
      )
      .map((charge) => ({
        charge,
        item: item.terms,
        gapPayer: Number(charge.terms.payerId !== payerId),
        gapMinor: Math.abs(charge.terms.amountMinor - amountMinor),
        gapDays: Math.abs(daysBetween(date, charge.terms.date)),
      }));
  });
  const taken = new Set<string>();
  pairs.sort((a, b) => a.gapMinor - b.gapMinor || a.gapPayer - b.gapPayer || a.gapDays - b.gapDays);
  for (const { charge, item } of pairs) {
    if (charge.found.occurrenceId || taken.has(item.id)) continue;
    taken.add(item.id);
    charge.found = { ...UNRECOGNISED, seriesId: item.rule.seriesId, occurrenceId: item.id };
  }
}

/** `candidates` are oldest first. A charge on an unusual day takes no occurrence's place, but still sets the price. */
function noticeRises(plan: Plan, series: Rule[], candidates: Candidate[]): void {
  const [first] = series;
  if (!first) return;
  const { seriesId } = first;
  const begins = (rule: Rule): Day => plusDays(rule.startDate, -reachInDays(rule));
  const [knownSince = ''] = [begins(first), plusDays(dayOf(first.createdAt), -reachInDays(first))].sort();
  const stages = series
    .map((rule) => ({ ...worded(rule), from: rule === first ? knownSince : begins(rule) }))
    .reverse();

  let last: Charge | undefined = lastChargeOf(plan, seriesId);
  for (const charge of candidates) {
    const { date, amountMinor, currency } = charge.terms;
    const stage = stages.find(({ from }) => from <= date);
    if (!stage?.terms.isSubscription || (last && date < last.date)) continue;
    if (charge.found.seriesId ? charge.found.seriesId !== seriesId : !isLike(charge, stage)) continue;

    const price = last && last.date >= stage.from ? last : stage.terms;
    const rose = amountMinor < 0 && price.currency === currency && amountMinor < price.amountMinor;
    charge.found = { ...charge.found, seriesId, risenFromMinor: rose ? price.amountMinor : null };
    last = charge.terms;
  }
}

/** For each new charge, in order: the occurrence whose place it takes, and the price that it rose from. */
export function recogniseCharges(plan: Plan, charges: readonly Charge[]): Recognition[] {
  if (plan.rules.length === 0) return charges.map(() => UNRECOGNISED);
  const all = charges.map((charge): Candidate => ({ ...worded(charge), found: UNRECOGNISED }));
  const changed = plan.overrides.flatMap(({ amountMinor, ...terms }) =>
    amountMinor ? { ...terms, amountMinor } : [],
  );
  const known = [...plan.rules, ...changed].map(worded);
  const candidates = all
    .filter((charge) => known.some((item) => isLike(charge, item)))
    .sort((a, b) => compareText(a.terms.date, b.terms.date));

  const [oldest, newest] = [candidates[0], candidates.at(-1)];
  if (oldest && newest) {
    takePlaces(plan, candidates, oldest.terms.date, newest.terms.date);
    for (const series of seriesOf(plan.rules)) noticeRises(plan, series, candidates);
  }
  return all.map((charge) => charge.found);
}

/** The charges with all that `recogniseCharges` finds, filed like their repeating items. */
export function withRecognition<C extends Charge>(plan: Plan, charges: readonly C[]): (C & Recognition)[] {
  const recognised = recogniseCharges(plan, charges);
  const rules = new Map(
    seriesOf(plan.rules)
      .flat()
      .map((rule) => [rule.seriesId, rule]),
  );
  return charges.map((charge, index) => {
    const found = recognised[index] ?? UNRECOGNISED;
    const rule = found.seriesId ? rules.get(found.seriesId) : undefined;
    return { ...charge, ...found, ...(rule && filedLike(rule, charge)) };
  });
}

/** The occurrence whose place a stored charge takes. */
export function placeTakenBy(
  plan: Plan,
  { date, occurrenceId }: Row<'transactions'>,
): PlannedItem | undefined {
  if (!occurrenceId) return undefined;
  return plannedBetween(plan, plusDays(date, -MAX_REACH_DAYS), plusDays(date, MAX_REACH_DAYS)).find(
    ({ id }) => id === occurrenceId,
  );
}
