import { useEffect, useState } from 'react';

import { EMPTY_LINK_METADATA, type LinkMetadata } from '@/services/previews/prefetch-link';

import { useServices } from './use-services';

/** Fetches the capture sheet's link while the sheet is open, and pauses extraction meanwhile. */
export function useLinkMetadata(url: string | null): LinkMetadata {
  const { previews } = useServices();
  const [result, setResult] = useState<{ url: string; metadata: LinkMetadata } | null>(null);

  useEffect(() => previews.pauseExtraction(), [previews]);

  useEffect(() => {
    if (url === null) return;
    return previews.watchLink(url, (metadata) => setResult({ url, metadata }));
  }, [previews, url]);

  return result?.url === url
    ? result.metadata
    : { ...EMPTY_LINK_METADATA, isLoading: url !== null };
}
