import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from './use-services';

/** Assumes a connection until the device reports otherwise. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices().device;
  const { data, refetch } = useQuery({
    queryKey: ['networkState'],
    queryFn: () => connectivity.getState(),
    staleTime: 0,
  });
  useEffect(() => connectivity.subscribe(() => void refetch()), [connectivity, refetch]);
  return data?.isOnline ?? true;
}
