import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/constants/content-limits';
import { type HttpClient, ResponseTooLargeError } from '@/types/http';

// Many sites refuse the default agents of OkHttp and CFNetwork. This one names no real device.
const USER_AGENT =
  'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36';

export const httpClient: HttpClient = {
  async getBytes(url, { accept, maxByteCount, signal }) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let isTooLarge = false;

    // XHR ignores axios's `maxContentLength`.
    function checkByteCount(byteCount: number): void {
      if (byteCount <= maxByteCount) return;
      isTooLarge = true;
      abortRequest();
    }

    // On iOS, `timeout` limits only the time between two packets.
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      const response = await axios.get<ArrayBuffer>(url, {
        adapter: 'xhr',
        responseType: 'arraybuffer',
        headers: { Accept: accept, 'User-Agent': USER_AGENT },
        timeout: REQUEST_TIMEOUT_MS,
        withCredentials: false,
        signal: controller.signal,
        onDownloadProgress: ({ loaded, total = 0 }) => checkByteCount(Math.max(loaded, total)),
      });
      const bytes = new Uint8Array(response.data);
      checkByteCount(bytes.length);
      if (!isTooLarge) {
        const finalUrl = (response.request as XMLHttpRequest).responseURL || url;
        return { finalUrl, contentType: String(response.headers['content-type'] ?? ''), bytes };
      }
    } catch (error) {
      if (!isTooLarge) throw error;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
    throw new ResponseTooLargeError(`The response exceeds maxByteCount ${maxByteCount}`);
  },
};
