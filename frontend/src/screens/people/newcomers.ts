import { isNameTaken, splitNames } from '@fairpenny/core/members';
import { field } from '@fairpenny/core/tables';
import { z } from 'zod';
import type { Person } from '../../features/groups/writes';

/** People about to be added. What is still in the field counts too, so that saving loses no name. */
export interface Newcomers {
  listed: Person[];
  typed: string;
}

export const NOBODY: Newcomers = { listed: [], typed: '' };

/** Gives everyone to add beside those who are `present`. */
export const newcomersBeside = (present: readonly Person[]): z.ZodType<Person[]> =>
  z.custom<Newcomers>().transform(({ listed, typed }, context) => {
    const people = [...listed];
    for (const name of splitNames(typed)) {
      const taken = [...present, ...people].map((person) => person.name);
      const message = isNameTaken(name, taken)
        ? 'nameTaken'
        : field.name.safeParse(name).error?.issues[0]?.message;
      if (message) context.addIssue({ code: 'custom', message });
      people.push({ name, userId: null });
    }
    return people;
  });
