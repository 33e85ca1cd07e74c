export const rates = `
  create table rates (
    base text collate "C" not null,
    quote text collate "C" not null,
    date date not null,
    rate text not null,
    primary key (base, quote, date)
  );

  create table rate_pairs (
    base text collate "C" not null,
    quote text collate "C" not null,
    primary key (base, quote)
  );

  create index estimated_expenses on synced_rows (scope_id)
    where table_name = 'expenses' and data ->> 'rateKind' = 'estimated';
  create index transactions_awaiting_rates on synced_rows (scope_id)
    where table_name = 'transactions' and data ->> 'rateKind' in ('estimated', 'missing');
`;
