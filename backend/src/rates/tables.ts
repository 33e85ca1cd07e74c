import type { Publication } from '@fairpenny/core/rates';

export interface RateTables {
  rates: Publication;
  /** The pairs that `rates` holds, so that no query has to scan it for them. */
  ratePairs: Pick<Publication, 'base' | 'quote'>;
}
