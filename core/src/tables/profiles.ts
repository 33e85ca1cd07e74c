import { z } from 'zod';
import { AppError } from '../errors';
import { isValidIban } from '../banking';
import { defineTable } from './define';
import * as field from './fields';

export const profileFields = z.object({
  displayName: field.name,
  baseCurrency: field.currency,
  monthStartDay: field.monthStartDay,
  country: z
    .string()
    .regex(/^[A-Z]{2}$/, 'invalid')
    .nullable(),
  /** In electronic form: upper case, with no spaces. */
  iban: z.string().refine(isValidIban, 'iban').nullable(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  totpEnabled: z.boolean(),
});

export const profileTables = {
  profiles: defineTable({
    scopes: ['user'],
    root: true,
    schema: profileFields,
    writer: 'member',
    fixedFields: ['email', 'emailConfirmed', 'totpEnabled'],
    check({ row }) {
      if (row.deleted) throw new AppError('forbidden');
    },
  }),
};
