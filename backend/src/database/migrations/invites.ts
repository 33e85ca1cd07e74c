export const invites = `
  create table invites (
    token_hash text primary key,
    scope_id uuid not null references scopes on delete cascade,
    member_id uuid,
    created_by uuid not null references users on delete cascade,
    expires_at timestamptz not null
  );
  create index on invites (scope_id);
  create index on invites (created_by);
`;
