// An occurrence's id comes from its period, so a series whose periods change ends, and a successor goes on from it.
import { dayOf, plusDays, type Day } from '../dates';
import { computedId } from '../ids';
import { nextOccurrence } from '../repeating';
import type { Row } from '../tables';

type Rule = Row<'repeatingExpenses'>;

/** Computed, so that two people who each change a series end up with one successor. */
export const successorIdOf = ({ id }: Pick<Rule, 'id'>): string => computedId(id, 'successor');

/** `lastDay`, or the eve of `nextStart` if that comes first. */
export const endBefore = (nextStart: Day, lastDay: Day): Day =>
  lastDay < nextStart ? lastDay : plusDays(nextStart, -1);

/**
 * A group's rules as they count. A later edit or a restore can undo the end of a series. Its successor then gives
 * way, and keeps only the past that it has replaced and that the series no longer covers.
 */
export function rulesInForce(rules: readonly Rule[]): Rule[] {
  const predecessors = new Map(rules.map((rule) => [successorIdOf(rule), rule]));
  return rules.map((rule) => {
    const madeOn = dayOf(rule.createdAt);
    const from = rule.startDate > madeOn ? rule.startDate : plusDays(madeOn, 1);
    let rival = predecessors.get(rule.id);
    while (rival && !nextOccurrence(rival, from)) rival = predecessors.get(rival.id);
    const lastDay = rule.endDate && rule.endDate < madeOn ? rule.endDate : madeOn;
    return rival ? { ...rule, endDate: endBefore(rival.startDate, lastDay) } : rule;
  });
}
