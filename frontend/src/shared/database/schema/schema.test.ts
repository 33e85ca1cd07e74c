import { groupBy, unique } from '@fairpenny/core/collections';
import { definitionOf, TABLE_NAMES } from '@fairpenny/core/tables';
import { expect, it } from 'vitest';
import { openNodeSqlite } from '../../../../../dev/nodeSqlite';
import { openDatabase } from '../open';

const META = ['id', 'scopeId', 'version', 'deleted', 'createdAt', 'createdBy', 'updatedAt', 'updatedBy'];

const sqlite = openNodeSqlite();
const { columns } = await openDatabase(sqlite);

it.each(TABLE_NAMES)('has a column for each field of %s, and no other', (table) => {
  const fields = Object.keys(definitionOf(table).schema.shape);
  expect([...columns.get(table)].sort()).toEqual([...META, ...fields].sort());
});

it('decodes each column name in one way', async () => {
  const all = await sqlite.query(
    `select c.name, iif(lower(c.type) in ('json', 'boolean'), lower(c.type), 'plain') as decoding
     from sqlite_master t, pragma_table_info(t.name) c where t.type = 'table'`,
    [],
  );
  const byName = [...groupBy(all, (column) => column.name)];
  expect(byName.filter(([, alike]) => unique(alike.map((column) => column.decoding)).length > 1)).toEqual([]);
});

it('opens a second time without migrating again', async () => {
  expect((await openDatabase(sqlite)).columns).toEqual(columns);
});
