import { useQuery } from '@tanstack/react-query';

import { useServices } from './use-services';

/** A round is fixed when it starts, so that its counter and Undo stay meaningful. */
export function useReviewRound(roundIndex: number) {
  const { review } = useServices();
  return useQuery({
    queryKey: ['reviewRound', roundIndex],
    queryFn: review.getNextRound,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useReviewProgress(roundItemIds: string[]) {
  const { review } = useServices();
  return useQuery({
    queryKey: ['reviewProgress', roundItemIds],
    queryFn: () => review.getProgress(roundItemIds),
    gcTime: 0,
  });
}
