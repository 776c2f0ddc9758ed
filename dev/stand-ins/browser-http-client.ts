import { httpClient } from '@/adapters/http-client';
import type { HttpClient } from '@/types/http';

import { getSampleResponse } from '../sample/sample-responses';
import { getPreviewState } from './preview-state';

/** The phone's own client, routed through the preview server. `.example` hosts are canned. */
export const browserHttpClient: HttpClient = {
  async getBytes(url, options) {
    if (!getPreviewState().isOnline) throw new Error(`The preview is offline: ${url}`);
    if (new URL(url).hostname.endsWith('.example')) return getSampleResponse(url);

    const proxyUrl = `${location.origin}/fetch?url=${encodeURIComponent(url)}`;
    const response = await httpClient.getBytes(proxyUrl, options);
    return { ...response, finalUrl: new URL(response.finalUrl).searchParams.get('url') ?? url };
  },
};
