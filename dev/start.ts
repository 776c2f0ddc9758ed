import { createProxyServer } from 'http-proxy-3';

import { startExpoCli } from './server/expo-cli';
import { startPreviewServer } from './server/preview-server';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const BUNDLE_PATH = '/dev/index.bundle?platform=web&dev=true&lazy=false';

/** One Metro serves a phone's development build and, through the proxy, the browser preview. */
async function startDevelopmentServers(): Promise<void> {
  const proxy = createProxyServer({ target: `http://localhost:${METRO_PORT}` });
  // A closed browser tab resets its sockets, which must not stop the server.
  proxy.on('error', (_error, _request, connection) => connection.destroy());
  const server = await startPreviewServer(PREVIEW_PORT, BUNDLE_PATH, (request, response) =>
    proxy.web(request, response, () => response.writeHead(503).end('Metro is still starting')),
  );
  server.on('upgrade', (request, socket, head) => proxy.ws(request, socket, head));

  const metro = startExpoCli(['start', '--dev-client', '--port', METRO_PORT]);
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => metro.kill());
  process.on('exit', () => metro.kill());
  console.log(`\nBrowser preview: http://localhost:${PREVIEW_PORT}\n`);
}

void startDevelopmentServers();
