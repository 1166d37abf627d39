import { getApiUrl } from '@/api/apiUrl';
import { createApiClient } from '@/api/client';

import { deviceCatalogueFile } from './deviceCatalogueFile';
import { deviceLocation } from './deviceLocation';
import { GoogleMapView } from './GoogleMapView';
import { SponsorAdBanner } from './SponsorAdBanner';
import type { AppServices } from './types';

export function createDeviceServices(): AppServices {
  return {
    api: createApiClient(getApiUrl()),
    MapView: GoogleMapView,
    AdBanner: SponsorAdBanner,
    location: deviceLocation,
    catalogueFile: deviceCatalogueFile,
  };
}
