import { groupBy } from '@fairpenny/core/collections';
import type { SplitwiseEntry, SplitwiseFile, SplitwisePerson } from '@fairpenny/core/imports';
import { LIMITS } from '@fairpenny/core/limits';
import { fold } from '@fairpenny/core/text';

export interface PlannedGroup {
  name: string;
  currency: string;
  entries: SplitwiseEntry[];
}

/** Leaves no half of an emoji at the cut. */
const cut = (text: string, length: number): string =>
  text
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();

/** The busiest currency comes first. */
export function entriesByCurrency(file: SplitwiseFile): Omit<PlannedGroup, 'name'>[] {
  return [...groupBy(file.entries, (entry) => entry.currency)]
    .map(([currency, entries]) => ({ currency, entries }))
    .sort((a, b) => b.entries.length - a.entries.length);
}

/** An export has no exchange rates, so each currency becomes a group of its own. */
export function planGroups(file: SplitwiseFile, name: string): PlannedGroup[] {
  return entriesByCurrency(file).map((group, _, all) => {
    const suffix = all.length > 1 ? ` (${group.currency})` : '';
    return { ...group, name: cut(name, LIMITS.nameLength - suffix.length) + suffix };
  });
}

/** "Lisbon trip", from "lisbon-trip_2026-05-31_export (1).csv". */
export function groupNameFrom(fileName: string): string {
  const words = fileName
    .replace(/( ?\(\d+\))?\.\w+$/, '')
    .replace(/_?\d{4}-\d\d-\d\d|_?export$/gi, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
  return cut(words.charAt(0).toUpperCase() + words.slice(1), LIMITS.nameLength);
}

/** The one person in the file who has the user's name, or failing that, their first name. */
export function likelySelf(people: readonly SplitwisePerson[], displayName: string): string | undefined {
  for (const key of [fold, (name: string) => fold(name).split(' ')[0]]) {
    const matches = people.filter((person) => key(person.name) === key(displayName));
    if (matches.length === 1) return matches[0]?.name;
  }
  return undefined;
}

/** Without the "(removed)" that Splitwise adds, unless only that tells two people apart. */
export function memberNameOf({ name, removed }: SplitwisePerson, people: readonly SplitwisePerson[]): string {
  const bare = removed ? name.replace(/ ?\(\D[^()]*\)$/, '') : '';
  return bare && !people.some((other) => other.name === bare) ? bare : name;
}
