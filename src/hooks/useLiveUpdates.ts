import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToUpdates } from '@/api/updates';
import { useServices } from '@/services/ServicesContext';

import { useIsForeground, useIsOnline } from './useDeviceEvents';

/**
 * Invalidates the queries whose key starts with an announced topic. This only makes data arrive
 * sooner: each of those queries also refreshes without the socket.
 */
export function useLiveUpdates(): void {
  const { openUpdatesSocket } = useServices();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground || !isOnline) return;
    return subscribeToUpdates(openUpdatesSocket, (topic) => {
      void queryClient.invalidateQueries({ queryKey: [topic] });
    });
  }, [isForeground, isOnline, openUpdatesSocket, queryClient]);
}
