export const banks = `
  create table bank_consents (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    bank_id text not null,
    consent_id text not null,
    stage text not null,
    token_hash text not null unique,
    return_url text not null,
    valid_until date,
    created_at timestamptz not null default now()
  );
  create index on bank_consents (user_id, bank_id);
`;
