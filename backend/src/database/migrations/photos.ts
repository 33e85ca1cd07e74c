export const photos = `
  create table stored_photos (
    key uuid primary key,
    scope_id uuid references scopes on delete set null,
    uploader_id uuid references users on delete set null,
    kind text not null,
    byte_count integer not null,
    deleted boolean not null,
    expires_at timestamptz
  );
  create index on stored_photos (scope_id);
  create index on stored_photos (uploader_id) include (byte_count, deleted);
  create index on stored_photos (expires_at) where expires_at is not null;

  create index on synced_rows using gin (data jsonb_path_ops) with (fastupdate = off) where table_name = 'photos';
`;
