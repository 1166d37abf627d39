import '../global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createQueryClient } from './api/queryClient';
import { App } from './App';
import type { AppServices } from './services/types';

export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  const queryClient = createQueryClient();
  registerRootComponent(() => <App services={services} queryClient={queryClient} />);
}
