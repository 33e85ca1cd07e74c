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

  create table attempts (
    key text primary key,
    count integer not null,
    resets_at timestamptz not null
  );
`;
