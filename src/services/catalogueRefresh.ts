import {
  catalogueEnvelopeSchema,
  catalogueRequest,
  catalogueVersionRequest,
  parseCatalogueRows,
} from '@/api/catalogue';
import type { ApiClient } from '@/api/client';
import type { Catalogue } from '@/api/types';
import { parseStoredJson } from '@/storage/storedJson';
import { useCatalogueStore } from '@/stores/catalogue';

import type { CatalogueFile } from './types';

function isNewerThanCurrent({ version }: Pick<Catalogue, 'version'>): boolean {
  return Date.parse(version) > Date.parse(useCatalogueStore.getState().catalogue.version);
}

/** Switches to the downloaded catalogue, unless it is absent, corrupt or older than the bundled. */
export async function loadStoredCatalogue(file: CatalogueFile): Promise<void> {
  const text = await file.read().catch(() => null);
  const envelope = parseStoredJson(text, catalogueEnvelopeSchema);
  if (!envelope || !isNewerThanCurrent(envelope)) return;
  const catalogue = await parseCatalogueRows(envelope).catch(() => null);
  if (catalogue) useCatalogueStore.setState({ catalogue });
}

/** Switches to the server's catalogue and stores it, if it is newer. Rejects on any failure. */
export async function downloadNewerCatalogue(
  api: ApiClient,
  file: CatalogueFile,
  signal: AbortSignal,
): Promise<void> {
  if (!isNewerThanCurrent(await api.getJson(catalogueVersionRequest, signal))) return;
  const catalogue = await parseCatalogueRows(await api.getJson(catalogueRequest, signal));
  // Deleting local data aborts `signal`.
  if (signal.aborted || !isNewerThanCurrent(catalogue)) return;
  useCatalogueStore.setState({ catalogue });
  await file.write(JSON.stringify(catalogue));
}
