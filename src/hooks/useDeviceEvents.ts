import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/domain/time';
import { updateClock } from '@/stores/clock';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

/** Keeps the clock running and makes queries refresh on foregrounding and on reconnecting. */
export function useDeviceEvents(): void {
  useEffect(() => {
    const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      updateClock();
      focusManager.setFocused(status === 'active');
    });
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      onlineManager.setOnline(isConnected !== false);
    });
    updateClock();

    return () => {
      clearInterval(clockTimer);
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
