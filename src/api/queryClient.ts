import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Queries read the device's cache first, so they must also run offline.
        networkMode: 'always',
        refetchOnReconnect: true,
        // Screens show a failure at once, with Retry.
        retry: false,
      },
    },
  });
}
