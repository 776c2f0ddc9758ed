import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Sends `chunk` every `intervalMs`, until the client hangs up. */
function streamChunks(response: ServerResponse, chunk: Buffer, intervalMs: number): void {
  const timer = setInterval(() => response.write(chunk), intervalMs);
  response.on('close', () => clearInterval(timer));
}

function handleRequest(request: IncomingMessage, response: ServerResponse): void {
  response.setHeader('content-type', 'text/html');
  response.setHeader('access-control-allow-origin', request.headers.origin ?? '*');
  response.setHeader('access-control-allow-credentials', 'true');
  switch (request.url) {
    case '/redirect':
      return void response.writeHead(302, { location: '/page' }).end();
    case '/forbidden':
      return void response.writeHead(403).end();
    case '/silent':
      return;
    case '/trickle':
      return streamChunks(response, Buffer.from('.'), 200);
    case '/endless':
      return streamChunks(response, Buffer.alloc(256 * 1024), 10);
    case '/declared-large':
      response.setHeader('content-length', 50 * 1024 * 1024);
      return streamChunks(response, Buffer.alloc(2048), 100);
    case '/dropped':
      response.setHeader('content-length', 1000);
      return void response.write('<html>', () => response.destroy());
    case '/cookie':
      return void response.end(request.headers.cookie ?? 'no cookie');
    default:
      response.end('page');
  }
}

export async function startLoopbackServer() {
  const server = createServer(handleRequest);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop(): void {
      server.closeAllConnections();
      server.close();
    },
  };
}
