import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { SearchCursor, SearchQuery } from '@/types/search';

import { useServices } from './use-services';

const DEBOUNCE_MS = 150;

/** Returns `input`, trimmed, once typing has paused. Clearing the field takes effect at once. */
export function useSearchText(input: string): string {
  const text = input.trim();
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text === '' ? '' : debouncedText;
}

/** Results are cached under their query, so a slow earlier one cannot replace a later one. */
export function useSearchResults(query: SearchQuery) {
  const { search } = useServices();
  return useInfiniteQuery({
    queryKey: ['search', query],
    queryFn: ({ pageParam }) => search.searchItems(query, pageParam),
    initialPageParam: null as SearchCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
