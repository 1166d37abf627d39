import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { type Locale, useLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { createApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { App } from '@/App';
import type { Language } from '@/locales/i18n';
import { deviceLocation } from '@/services/deviceLocation';
import type { AppServices } from '@/services/types';
import { synchronizeClock } from '@/stores/clock';
import { dismissToast } from '@/stores/toast';

import { createMemoryCatalogueFile } from '../services/memoryCatalogueFile';
import { PlaceholderAdBanner } from '../services/PlaceholderAdBanner';
import { SvgMapView } from '../services/SvgMapView';
import { createStubAdapter } from '../stub-server/axiosAdapter';
import { createStubState, type StubState } from '../stub-server/state';
import { FakeUpdatesServer } from './FakeUpdatesServer';

/** A Saturday morning. */
export const DEFAULT_NOW = '2027-01-16T08:12:00+09:00';

export interface RenderAppOptions {
  /** A deep link's path, such as `course/c00468`. */
  path?: string;
  /** The device's language. */
  language?: Language;
  now?: string | number;
  stub?: StubState;
  services?: Partial<AppServices>;
}

export interface RenderedApp {
  stub: StubState;
  services: AppServices;
  queryClient: QueryClient;
}

/** Starts the whole app on fake timers, with the stand-ins, and waits for its first screen. */
export async function renderApp({
  path,
  language = 'en',
  now = DEFAULT_NOW,
  stub = createStubState(),
  services: serviceOverrides,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  jest.useFakeTimers({ now: new Date(now) });
  jest.mocked(useLocales).mockReturnValue([{ languageCode: language } as Locale]);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `kazeyomi://${path}` : null);
  resetProcessState();

  const services: AppServices = {
    api: createApiClient('http://api.test', createStubAdapter(stub)),
    openUpdatesSocket: new FakeUpdatesServer().openSocket,
    MapView: SvgMapView,
    AdBanner: PlaceholderAdBanner,
    location: deviceLocation,
    catalogueFile: createMemoryCatalogueFile(),
    ...serviceOverrides,
  };
  const queryClient = createQueryClient();
  await render(<App services={services} queryClient={queryClient} />);
  await advanceTime(0);
  return { stub, services, queryClient };
}

/** Quits the app and starts it again with its storage intact, by default at the same time. */
export async function restartApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  await advanceTime(0);
  const now = Date.now();
  await screen.unmount();
  return renderApp({ now, ...options });
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Resets the module state that a real start does not inherit. */
function resetProcessState(): void {
  synchronizeClock(Date.now());
  dismissToast();
  onlineManager.setOnline(true);
}
