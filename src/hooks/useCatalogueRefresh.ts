import { useQuery } from '@tanstack/react-query';

import { HOUR_MS } from '@/domain/time';
import { downloadNewerCatalogue, loadStoredCatalogue } from '@/services/catalogueRefresh';
import { useServices } from '@/services/ServicesContext';

const VERSION_MAX_AGE_MS = HOUR_MS;

/**
 * Loads the downloaded catalogue, then checks the server for a newer one: at start, and on
 * foregrounding or reconnecting once the last check has expired or failed. Failures are silent,
 * because the current catalogue keeps working.
 */
export function useCatalogueRefresh(): void {
  const { api, catalogueFile } = useServices();

  useQuery({
    queryKey: ['catalogue'],
    queryFn: async ({ client, signal }) => {
      await client.query({
        queryKey: ['storedCatalogue'],
        queryFn: (context) => loadStoredCatalogue(catalogueFile, context.signal).then(() => null),
        staleTime: 'static',
        gcTime: Infinity,
      });
      await downloadNewerCatalogue(api, catalogueFile, signal);
      return null;
    },
    staleTime: VERSION_MAX_AGE_MS,
    notifyOnChangeProps: [],
  });
}
