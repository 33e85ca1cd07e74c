import { useQuery } from '@tanstack/react-query';
import { currentLanguage } from '../../shared/i18n/language';

/** Country names by ISO code, in alphabetical order. Hermes has no `Intl.DisplayNames`, so they come in a file. */
export function useCountryNames(): Record<string, string> | undefined {
  return useQuery({
    queryKey: ['countryNames'],
    queryFn: async () => (await import('./countries.json')).default,
    staleTime: Infinity,
  }).data?.[currentLanguage()];
}
