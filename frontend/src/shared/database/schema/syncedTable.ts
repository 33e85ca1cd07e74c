/** Creates a table of the registry: its own columns, and those that every synced row has. */
export const syncedTable = (name: string, columns: string): string => `
  create table ${name} (
    scopeId text not null,
    id text not null,
    deleted boolean not null,
    createdAt integer not null,
    createdBy text,
    updatedAt integer not null,
    updatedBy text,
    version text not null,
    ${columns},
    primary key (scopeId, id)
  );`;
