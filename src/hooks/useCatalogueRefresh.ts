import { useQuery } from '@tanstack/react-query';

import { HOUR_MS } from '@/domain/time';
import { downloadNewerCatalogue } from '@/services/catalogueRefresh';
import { useServices } from '@/services/ServicesContext';

const VERSION_MAX_AGE_MS = HOUR_MS;
export const CATALOGUE_QUERY_KEY = ['catalogue'];

/**
 * Checks the server for a newer catalogue: at start, and on foregrounding or reconnecting once the
 * last check has expired or failed. Failures are silent, because the current one keeps working.
 */
export function useCatalogueRefresh(): void {
  const { api, catalogueFile } = useServices();

  useQuery({
    queryKey: CATALOGUE_QUERY_KEY,
    queryFn: async ({ signal }) => {
      await downloadNewerCatalogue(api, catalogueFile, signal);
      return null;
    },
    staleTime: VERSION_MAX_AGE_MS,
    notifyOnChangeProps: [],
  });
}
