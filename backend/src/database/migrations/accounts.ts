export const accounts = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    password_hash text not null,
    language text not null,
    created_at timestamptz not null default now()
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    access_hash text not null unique,
    access_expires_at timestamptz not null,
    refresh_hash text not null unique,
    previous_refresh_hash text unique,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);

  create table mailed_codes (
    user_id uuid not null references users on delete cascade,
    purpose text not null,
    code_hash text not null,
    tries_left integer not null,
    expires_at timestamptz not null,
    primary key (user_id, purpose)
  );

  create table authenticators (
    user_id uuid primary key references users on delete cascade,
    sealed_secret bytea not null,
    confirmed boolean not null default false,
    last_step integer not null default 0,
    recovery_hashes text[] not null default '{}',
    created_at timestamptz not null default now()
  );

  create table challenges (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    new_password_hash text,
    expires_at timestamptz not null
  );
  create index on challenges (user_id);

  create table former_places (
    user_id uuid not null references users on delete cascade,
    scope_id uuid not null,
    member_id uuid not null,
    primary key (user_id, scope_id, member_id)
  );

  create table attempts (
    key text primary key,
    count integer not null,
    resets_at timestamptz not null
  );
`;
