import { definitionOf, TABLE_NAMES } from '@fairpenny/core/tables';

/** Rows such as comments, whose words stay their author's own inside a group. All else there belongs to the group. */
export const AUTHORED_TABLES = TABLE_NAMES.filter((table) => {
  const { writer, erasedOnDelete } = definitionOf(table);
  return writer === 'author' && erasedOnDelete !== undefined;
});
