import { getApiUrl } from '@/api/apiUrl';
import { createApiClient } from '@/api/client';
import { registerApp } from '@/registerApp';
import { deviceLocation } from '@/services/deviceLocation';
import { createUpdatesSocketOpener } from '@/services/updatesSocket';

import { createMemoryCatalogueFile } from '../services/memoryCatalogueFile';
import { PlaceholderAdBanner } from '../services/PlaceholderAdBanner';
import { SampleDataMark } from '../services/SampleDataMark';
import { SvgMapView } from '../services/SvgMapView';

registerApp({
  api: createApiClient(getApiUrl()),
  openUpdatesSocket: createUpdatesSocketOpener(getApiUrl()),
  MapView: SvgMapView,
  AdBanner: PlaceholderAdBanner,
  location: deviceLocation,
  catalogueFile: createMemoryCatalogueFile(),
  Overlay: SampleDataMark,
});
