import type { HttpClient } from '@/types/http';

/** Serves canned responses. Any other URL fails as an unreachable host does. */
export function createFakeHttpClient() {
  const responses = new Map<string, { contentType: string; bytes: Uint8Array }>();
  const requestedUrls: string[] = [];

  const client: HttpClient = {
    async getBytes(url) {
      requestedUrls.push(url);
      const response = responses.get(url);
      if (!response) throw new Error(`No response is registered for ${url}`);
      return { finalUrl: url, ...response };
    },
  };

  return Object.assign(client, {
    requestedUrls,
    setResponse(url: string, body: string | Uint8Array, contentType = 'text/html; charset=utf-8') {
      const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : body;
      responses.set(url, { contentType, bytes });
    },
  });
}
