export const sync = `
  create table scopes (
    id uuid primary key,
    kind text not null,
    user_ids uuid[] not null,
    clock bigint not null
  ) with (fillfactor = 50);
  create index on scopes using gin (user_ids) with (fastupdate = off);

  create table synced_rows (
    scope_id uuid not null references scopes on delete cascade,
    table_name text not null,
    id uuid not null,
    stamp bigint not null,
    data jsonb not null,
    primary key (scope_id, table_name, id)
  );
  create index on synced_rows (scope_id, stamp);

  create table answered_changes (
    user_id uuid not null references users on delete cascade,
    change_id uuid not null,
    outcome text not null,
    recorded boolean not null,
    error jsonb,
    primary key (user_id, change_id)
  );

  create table sync_epoch (epoch uuid not null);
  insert into sync_epoch values (gen_random_uuid());
`;
