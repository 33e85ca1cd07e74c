export const notifications = `
  create table sent_notices (
    notice_id uuid primary key,
    recipient_id uuid not null references users on delete cascade,
    sender_id uuid references users on delete set null,
    sent_at timestamptz not null default now()
  );
  create index on sent_notices (recipient_id);
  create index on sent_notices (sender_id);
  create index on sent_notices (sent_at);
`;
