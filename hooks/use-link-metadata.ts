import { useEffect, useRef, useState } from 'react';

import { EMPTY_LINK_METADATA, type LinkMetadata } from '@/services/previews/prefetch-link';

import { useServices } from './use-services';

/** A URL that is still being typed names other hosts, which must not be contacted. */
const TYPING_DELAY_MS = 700;

/** Fetches the capture sheet's link while the sheet is open, and pauses extraction meanwhile. */
export function useLinkMetadata(url: string | null): LinkMetadata {
  const { previews } = useServices();
  const initialUrlRef = useRef(url);
  const [result, setResult] = useState<{ url: string; metadata: LinkMetadata } | null>(null);

  useEffect(() => previews.pauseExtraction(), [previews]);

  useEffect(() => {
    if (url === null) return;
    let unsubscribe: (() => void) | undefined;
    const watchLink = () => {
      unsubscribe = previews.watchLink(url, (metadata) => setResult({ url, metadata }));
    };
    const isTyped = url !== initialUrlRef.current;
    const timer = isTyped ? setTimeout(watchLink, TYPING_DELAY_MS) : undefined;
    if (!isTyped) watchLink();
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
      setResult(null);
    };
  }, [previews, url]);

  return result?.url === url
    ? result.metadata
    : { ...EMPTY_LINK_METADATA, isLoading: url !== null };
}
