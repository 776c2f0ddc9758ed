import { type HttpClient, type HttpResponse, ResponseTooLargeError } from '@/types/http';

/** Serves canned responses. Any other URL fails as an unreachable host does. */
export function createFakeHttpClient() {
  const responses = new Map<string, Omit<HttpResponse, 'finalUrl'>>();
  const redirects = new Map<string, string>();
  const delays = new Map<string, Promise<void>>();
  const requestedUrls: string[] = [];

  const client: HttpClient = {
    async getBytes(url, { maxByteCount }) {
      requestedUrls.push(url);
      await delays.get(url);
      const finalUrl = redirects.get(url) ?? url;
      const response = responses.get(finalUrl);
      if (!response) throw new Error(`No response is registered for ${url}`);
      if (response.bytes.length > maxByteCount) throw new ResponseTooLargeError(url);
      return { finalUrl, ...response };
    },
  };

  return Object.assign(client, {
    requestedUrls,
    setResponse(url: string, body: string | Uint8Array, contentType = 'text/html; charset=utf-8') {
      const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : body;
      responses.set(url, { contentType, bytes });
    },
    setRedirect: (url: string, finalUrl: string) => void redirects.set(url, finalUrl),
    /** Keeps requests for `url` in flight until the returned function is called. */
    delayResponse(url: string): () => void {
      let sendResponse = () => {};
      delays.set(url, new Promise((resolve) => (sendResponse = resolve)));
      return sendResponse;
    },
  });
}
