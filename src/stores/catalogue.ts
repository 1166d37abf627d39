import { create } from 'zustand';

import type { Catalogue } from '@/api/types';
import type { CatalogueFile } from '@/services/types';

import bundledCatalogue from '../../assets/catalogue.json';

export const useCatalogueStore = create<{ catalogue: Catalogue }>(() => ({
  catalogue: bundledCatalogue,
}));

/** Returns to the bundled catalogue. */
export async function deleteDownloadedCatalogue(catalogueFile: CatalogueFile): Promise<void> {
  useCatalogueStore.setState({ catalogue: bundledCatalogue });
  await catalogueFile.remove();
}
