import { expenseFields, field } from '@fairpenny/core/tables';
import { z } from 'zod';

// Anyone can edit an address, so a filter that makes no sense is dropped.
const lenient = <T extends z.ZodType>(schema: T): z.ZodCatch<z.ZodOptional<T>> =>
  schema.optional().catch(undefined);

const schema = z.object({
  paidBy: lenient(field.id),
  paidFor: lenient(field.id),
  category: lenient(expenseFields.shape.categoryId),
  from: lenient(field.day),
  to: lenient(field.day),
  kind: lenient(z.enum(['expense', 'payment'])),
  status: lenient(z.literal('open')),
});

/** The search screen's filters, which are route params so that other screens can link to them. */
export type SearchParams = Partial<z.output<typeof schema>>;

export const readSearchParams = (params: object): SearchParams => schema.parse(params);

export const NO_FILTERS: SearchParams = Object.fromEntries(
  Object.keys(schema.shape).map((name) => [name, undefined]),
);
