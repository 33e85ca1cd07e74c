import { useQuery } from '@tanstack/react-query';
import type { Loading } from '../../shared/store/hooks';

export interface Licensed {
  /** The name of the library, font or data set. */
  id: string;
  licence: string;
  text: string;
}

async function loadLicences(): Promise<Licensed[]> {
  const { works, paragraphs } = (await import('./licences.json')).default;
  return works.map(({ name, licence, text }) => ({
    id: name,
    licence,
    text: text.map((index) => paragraphs[index]).join('\n\n'),
  }));
}

export const useLicences = (): Loading<Licensed[]> =>
  useQuery({ queryKey: ['licences'], queryFn: loadLicences, staleTime: Infinity });
