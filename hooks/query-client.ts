import { QueryClient } from '@tanstack/react-query';

/** Queries read the local database: they never pause offline, and only a write makes them stale. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
