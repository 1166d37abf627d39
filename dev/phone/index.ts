import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/createDeviceServices';

import { PlaceholderAdBanner } from '../services/PlaceholderAdBanner';
import { SampleDataMark } from '../services/SampleDataMark';
import { SvgMapView } from '../services/SvgMapView';

const deviceServices = createDeviceServices();
const hasMapKey = Boolean(Constants.expoConfig?.extra?.hasMapKey[Platform.OS]);

registerApp({
  ...deviceServices,
  MapView: hasMapKey ? deviceServices.MapView : SvgMapView,
  AdBanner: PlaceholderAdBanner,
  Overlay: SampleDataMark,
});
