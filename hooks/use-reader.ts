import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { openInBrowser } from './open-in-browser';
import { runAction } from './run-action';
import { useIsOnline } from './use-network-state';
import { useServices } from './use-services';

/** The data is null if the item no longer exists. */
export function useReaderState(itemId: string) {
  const { reader } = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['readerState', itemId, isOnline],
    queryFn: () => reader.getState(itemId, isOnline),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Loads once per visit: change events do not reload a static query, but a new `fetchedAt` does. */
export function useArticle(itemId: string, fetchedAt: string | null) {
  const { reader } = useServices();
  return useQuery({
    queryKey: ['article', itemId, fetchedAt],
    queryFn: () => reader.getArticle(itemId),
    enabled: fetchedAt !== null,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useArticleImages(itemId: string) {
  const { reader } = useServices();
  return useQuery({ queryKey: ['articleImages', itemId], queryFn: () => reader.getImages(itemId) });
}

/** Records the visit as an action on the item, and asks for its text if that is missing. */
export function useReaderVisit(itemId: string): void {
  const { items, reader, device } = useServices();
  useEffect(() => {
    reader.requestArticle(itemId).catch(device.logError);
    void runAction(() => items.markItemOpened(itemId));
  }, [items, reader, device, itemId]);
}

export function useReaderActions() {
  const { previews, device } = useServices();
  return {
    retryFetch: (itemId: string) => void runAction(() => previews.retryPreview(itemId)),
    openUrl: (url: string) => void openInBrowser(device.linkOpener, url),
  };
}
