import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';

/** Fetches `url` for the preview, whose browser would refuse the cross-origin request. */
export async function proxyPage(
  url: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (request.headers['sec-fetch-site'] !== 'same-origin' || !/^https?:\/\//i.test(url)) {
    response.writeHead(403).end('Only the preview page may fetch, and only http(s) URLs');
    return;
  }
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  try {
    const { accept = '*/*', 'user-agent': userAgent = '' } = request.headers;
    const page = await fetch(url, {
      redirect: 'manual',
      headers: { accept, 'user-agent': userAgent },
      signal: controller.signal,
    });
    // The browser follows each redirect itself, so that the client learns the final URL.
    const location = page.headers.get('location');
    if (location) {
      response.setHeader(
        'location',
        `/fetch?url=${encodeURIComponent(new URL(location, url).href)}`,
      );
    }
    response.writeHead(page.status, {
      'content-type': page.headers.get('content-type') ?? '',
      'content-security-policy': 'sandbox',
    });
    await pipeline(page.body ?? [], response);
  } catch {
    if (response.headersSent) response.destroy();
    else response.writeHead(502).end();
  }
}
