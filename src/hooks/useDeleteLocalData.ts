import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { matchQuery, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { useServices } from '@/services/ServicesContext';
import { clearResponseCache } from '@/storage/responseCache';
import { deleteDownloadedCatalogue } from '@/stores/catalogue';
import { resetPersistedStores } from '@/stores/persistedStores';
import { dismissToast } from '@/stores/toast';

import { CATALOGUE_QUERY_KEY } from './useCatalogueRefresh';

/** For a tab's screen. Returns a function that clears memory and storage, or rejects if it fails. */
export function useDeleteLocalData(): () => Promise<void> {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const route = useRoute();
  const { catalogueFile } = useServices();

  return async () => {
    // An open toast's Undo could restore deleted data.
    dismissToast();
    const storesReset = resetPersistedStores();
    clearQueries(queryClient);
    // Unmounts the other tabs, whose state holds the search text and the loaded articles.
    navigation.dispatch(CommonActions.reset({ routes: [route] }));
    await Promise.all([
      storesReset,
      clearResponseCache(),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
      deleteDownloadedCatalogue(catalogueFile),
    ]);
  };
}

/** Aborts every request in flight and discards every response. */
function clearQueries(queryClient: QueryClient): void {
  const catalogueFilter = { queryKey: CATALOGUE_QUERY_KEY };
  queryClient.removeQueries({ predicate: (query) => !matchQuery(catalogueFilter, query) });
  // The catalogue check stays mounted, and a removed query would never refetch.
  void queryClient.cancelQueries(catalogueFilter);
  void queryClient.invalidateQueries({ ...catalogueFilter, refetchType: 'none' });
}
