import type { Publication } from '@fairpenny/core/rates';

export interface RateTables {
  /** The rate cache. For each pair it holds an unbroken run of the server's publications. */
  rates: Publication;
}

export const rates = `
  create table rates (
    base text not null, quote text not null, date text not null, rate text not null,
    primary key (base, quote, date)
  ) without rowid;`;
