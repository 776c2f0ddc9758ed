import type { Server } from 'node:http';
import path from 'node:path';

import { runExpoCli } from './expo-cli';
import { serveFile, startPreviewServer } from './preview-server';

/** Builds the preview as a production bundle in `outputDirectory`, and serves it. */
export async function startBuiltPreview(port: number, outputDirectory: string): Promise<Server> {
  await runExpoCli([
    'export:embed',
    ...['--platform', 'web', '--entry-file', 'dev/index.tsx', '--dev', 'false'],
    ...['--bundle-output', path.join(outputDirectory, 'bundle.js')],
    ...['--assets-dest', outputDirectory],
  ]);
  return startPreviewServer(port, '/bundle.js', (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    serveFile(path.join(outputDirectory, pathname), response);
  });
}
