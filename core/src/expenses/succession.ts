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
 * A group's rules as they count. An offline edit or a restore can undo the end of a series that has a successor.
 * Whichever of the two was changed last then runs on, and the other ends by the day on which they parted.
 */
export function rulesInForce(stored: readonly Rule[]): Rule[] {
  const rules = stored.map((rule) => ({ ...rule }));
  const predecessors = new Map(stored.map((rule) => [successorIdOf(rule), rule]));
  function end({ id }: Rule, day: Day): void {
    const rule = rules.find((candidate) => candidate.id === id);
    if (rule && (rule.endDate === null || day < rule.endDate)) rule.endDate = day;
  }

  for (const successor of stored) {
    const madeOn = dayOf(successor.createdAt);
    const from = successor.startDate > madeOn ? successor.startDate : plusDays(madeOn, 1);
    for (let earlier = predecessors.get(successor.id); earlier; earlier = predecessors.get(earlier.id)) {
      if (!nextOccurrence(earlier, from)) continue;
      if (earlier.updatedAt > successor.updatedAt) end(successor, endBefore(earlier.startDate, madeOn));
      else end(earlier, madeOn);
    }
  }
  return rules;
}
