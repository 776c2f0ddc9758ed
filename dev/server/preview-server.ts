import { createReadStream, existsSync, readFileSync } from 'node:fs';
import { createServer, type RequestListener, type Server, type ServerResponse } from 'node:http';
import path from 'node:path';

import { proxyPage } from './page-proxy';
import { serveStandInPage } from './stand-in-pages';

const SQLITE_DIRECTORY = 'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm';
const CONTENT_TYPES: Record<string, string> = {
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1):\d+$/;

/** Serves the preview page on loopback, and passes requests for the bundle to `serveBundle`. */
export function startPreviewServer(port: number, bundlePath: string, serveBundle: RequestListener) {
  const server = createServer((request, response) => {
    // Another host name that resolves to this machine would let a website read the responses.
    if (!LOOPBACK_HOST_PATTERN.test(request.headers.host ?? '')) {
      response.writeHead(403).end('The preview answers only to localhost');
      return;
    }
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    if (pathname === '/fetch') {
      void proxyPage(searchParams.get('url') ?? '', request, response);
    } else if (pathname.startsWith('/stand-in/')) {
      serveStandInPage(path.basename(pathname), response);
    } else if (pathname.startsWith('/sqlite/')) {
      serveFile(path.join(SQLITE_DIRECTORY, path.basename(pathname)), response);
    } else if (request.headers.accept?.includes('text/html')) {
      const page = readFileSync('dev/preview.html', 'utf8').replace('BUNDLE_PATH', bundlePath);
      response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(page);
    } else {
      serveBundle(request, response);
    }
  });
  return new Promise<Server>((resolve, reject) => {
    server.on('error', reject).listen(port, '127.0.0.1', () => resolve(server));
  });
}

export function serveFile(filePath: string, response: ServerResponse): void {
  if (!existsSync(filePath)) {
    response.writeHead(404).end();
    return;
  }
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.setHeader('content-type', contentType);
  createReadStream(filePath)
    .on('error', () => response.writeHead(404).end())
    .pipe(response);
}
