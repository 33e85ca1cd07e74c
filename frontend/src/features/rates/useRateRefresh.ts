import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../../shared/session/session';
import { fetchRecentRates } from './fetch';

const HOUR_MS = 3_600_000;

/** Keeps the cache current: after any sync that succeeds, and so on reconnect too, but at most once an hour. */
export function useRateRefresh(): void {
  const { store, api, sync } = useSession();
  useQuery({
    queryKey: ['recentRates'],
    queryFn: () => fetchRecentRates(store, api).then(() => null),
    enabled: useStore(sync.status, ({ phase }) => phase === 'synced'),
    staleTime: HOUR_MS,
    refetchInterval: HOUR_MS,
    retry: 2,
  });
}
