import { useQuery } from '@tanstack/react-query';

import { useServices } from './use-services';

/** A round is fixed once it has items, so that its counter and Undo stay meaningful. */
export function useReviewRound(roundIndex: number) {
  const { review } = useServices();
  return useQuery({
    queryKey: ['reviewRound', roundIndex],
    queryFn: review.getNextRound,
    staleTime: ({ state }) => (state.data?.length ? 'static' : Infinity),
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
