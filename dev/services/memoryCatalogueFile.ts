import type { CatalogueFile } from '@/services/types';

/** Stands in for the file system, which browsers and Jest lack. */
export function createMemoryCatalogueFile(): CatalogueFile {
  let storedText: string | null = null;
  return {
    read: async () => storedText,
    write: async (text) => {
      storedText = text;
    },
    remove: async () => {
      storedText = null;
    },
  };
}
