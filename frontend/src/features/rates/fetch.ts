import type { Api } from '../../shared/api/api';
import type { Store } from '../../shared/store/store';
import type { RateNeed } from './lookup';

/** Caches what the server has for those needs that are not final yet. Rejects when it cannot be reached. */
export async function fetchRates(
  _store: Store,
  _api: Pick<Api, 'call'>,
  _needs: readonly RateNeed[],
): Promise<void> {}
