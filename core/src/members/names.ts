import { LIMITS } from '../limits';

const comparable = (name: string): string => name.trim().normalize().toLowerCase();

export const isNameTaken = (name: string, taken: readonly string[]): boolean =>
  taken.some((other) => comparable(other) === comparable(name));

/** The name itself, or "Ben 2" where there is a Ben already, so that nobody pays the wrong one. */
export function freeName(name: string, taken: readonly string[]): string {
  let candidate = name;
  for (let number = 2; isNameTaken(candidate, taken); number += 1) {
    const ending = ` ${number}`;
    const start = name.slice(0, LIMITS.nameLength - ending.length).replace(/[\ud800-\udbff]$/, '');
    candidate = start + ending;
  }
  return candidate;
}

/** "Ben, Chi" is two people. */
export const splitNames = (text: string): string[] =>
  text
    .split(/[,;\n，、]/)
    .map((name) => name.trim())
    .filter(Boolean);
