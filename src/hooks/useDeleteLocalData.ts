import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { useServices } from '@/services/ServicesContext';
import { clearResponseCache } from '@/storage/responseCache';
import { deleteDownloadedCatalogue } from '@/stores/catalogue';
import { resetPersistedStores } from '@/stores/persistedStores';
import { dismissToast } from '@/stores/toast';

/** Returns a function that wipes memory and storage, and rejects when storage refuses. */
export function useDeleteLocalData(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { catalogueFile } = useServices();

  return async () => {
    // An open toast's Undo could restore deleted data.
    dismissToast();
    const storesReset = resetPersistedStores();
    // Clearing also aborts the requests in flight.
    queryClient.clear();
    await Promise.all([
      storesReset,
      clearResponseCache(),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
      deleteDownloadedCatalogue(catalogueFile),
    ]);
  };
}
