import { MAX_IMAGE_BYTE_COUNT, MAX_PAGE_BYTE_COUNT } from '@/constants/content-limits';
import { type HttpClient, type HttpResponse, ResponseTooLargeError } from '@/types/http';
import type { PageMetadata } from '@/types/preview';

import { getFileMetadata } from './file-metadata';
import { isInterstitialPage } from './interstitial-page';
import { loadMetadataParser } from './lazy-parsers';
import { createRequestCache } from './request-cache';

const PAGE_REQUEST = {
  accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
  maxByteCount: MAX_PAGE_BYTE_COUNT,
};
// Asks for formats that every supported phone decodes.
const IMAGE_REQUEST = {
  accept: 'image/webp,image/jpeg,image/png,image/*;q=0.5',
  maxByteCount: MAX_IMAGE_BYTE_COUNT,
};
const HTML_TYPE_PATTERN = /^$|html/i;

export interface DownloadedPage {
  metadata: PageMetadata;
  /** Null if the link is a file, or too large to read. */
  htmlResponse: HttpResponse | null;
  /** Set if the link is itself an image. */
  imageBytes?: Uint8Array;
}

export type Downloads = ReturnType<typeof createDownloads>;

/** The requests that the capture sheet and the queue share. */
export function createDownloads(httpClient: HttpClient) {
  async function downloadPage(url: string, signal?: AbortSignal): Promise<DownloadedPage> {
    try {
      return await readResponse(await httpClient.getBytes(url, { ...PAGE_REQUEST, signal }));
    } catch (error) {
      if (!(error instanceof ResponseTooLargeError)) throw error;
      // The link works, and a retry would find it just as large.
      return { metadata: getFileMetadata(url, ''), htmlResponse: null };
    }
  }

  async function downloadImage(url: string, signal?: AbortSignal): Promise<Uint8Array> {
    return (await httpClient.getBytes(url, { ...IMAGE_REQUEST, signal })).bytes;
  }

  return { pages: createRequestCache(downloadPage), images: createRequestCache(downloadImage) };
}

async function readResponse(response: HttpResponse): Promise<DownloadedPage> {
  const { finalUrl, contentType, bytes } = response;
  if (!HTML_TYPE_PATTERN.test(contentType)) {
    const metadata = getFileMetadata(finalUrl, contentType);
    return { metadata, htmlResponse: null, imageBytes: metadata.imageUrl ? bytes : undefined };
  }
  const metadata = await loadMetadataParser().parseMetadata(response);
  if (isInterstitialPage(finalUrl, metadata.title)) {
    throw new Error(`${finalUrl} served a consent or bot-check page`);
  }
  return { metadata, htmlResponse: response };
}
