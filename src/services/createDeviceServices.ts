import { getApiUrl } from '@/api/apiUrl';
import { createApiClient } from '@/api/client';

import { deviceCatalogueFile } from './deviceCatalogueFile';
import { deviceLocation } from './deviceLocation';
import { GoogleMapView } from './GoogleMapView';
import { SponsorAdBanner } from './SponsorAdBanner';
import type { AppServices } from './types';
import { createUpdatesSocketOpener } from './updatesSocket';

export function createDeviceServices(): AppServices {
  return {
    api: createApiClient(getApiUrl()),
    openUpdatesSocket: createUpdatesSocketOpener(getApiUrl()),
    MapView: GoogleMapView,
    AdBanner: SponsorAdBanner,
    location: deviceLocation,
    catalogueFile: deviceCatalogueFile,
  };
}
