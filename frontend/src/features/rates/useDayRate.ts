import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../../shared/session/session';
import { useRead } from '../../shared/store/hooks';
import { fetchRates } from './fetch';
import { findRates, type KnownRate, type RateNeed } from './lookup';

/**
 * The cached rate at once, and a better one if the server turns out to have it: nothing waits for the network.
 * Undefined while the cache is being read or no rate is needed, and null when there is none.
 */
export function useDayRate(need: RateNeed): KnownRate | null | undefined {
  const { store, api, sync } = useSession();
  const enabled = need.from !== need.to;
  const online = useStore(sync.status, ({ phase }) => phase !== 'offline');
  useQuery({
    queryKey: ['fetchedRate', need],
    queryFn: () => fetchRates(store, api, [need]).then(() => null),
    enabled: enabled && online,
  });
  const { data, error } = useRead(['dayRate', need], async (db) => (await findRates(db, [need]))[0] ?? null, {
    enabled,
  });
  return error ? null : data;
}
