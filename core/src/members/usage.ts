import { definitionOf, TABLE_NAMES, type TableName } from '../tables';

/** The tables of a group whose rows may name a member. */
export const TABLES_WITH_REFERENCES = TABLE_NAMES.filter((table) => {
  const { scopes, references } = definitionOf(table);
  return references && scopes.includes('group');
});

export const mentions = (table: TableName, row: object, memberId: string): boolean =>
  definitionOf(table).references?.(row).members?.includes(memberId) ?? false;
