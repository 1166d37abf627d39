import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { SearchIndex } from '@/domain/search';
import { generateSearchEntries } from '@/domain/searchIndex';
import { collectInSlices } from '@/services/collectInSlices';

import { useCatalogue } from './useCatalogue';

/**
 * Builds the index between frames on first use, and returns undefined until it is complete.
 * After a catalogue update, the previous index serves until the next is complete.
 */
export function useSearchIndex(): SearchIndex | undefined {
  const catalogue = useCatalogue();
  return useQuery({
    queryKey: ['searchIndex', catalogue.version],
    queryFn: () => collectInSlices(generateSearchEntries(catalogue)),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  }).data;
}
