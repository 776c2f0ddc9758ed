import { readFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';

import { renderSamplePage } from '../sample/render-sample-page';
import { WALKING_ARTICLE } from '../sample/sample-articles';

/** Longer than the app's 8 s timeout. */
const DELAY_MS = 10_000;

const ARTICLE_PAGE = renderSamplePage({
  title: 'A stand-in article',
  siteName: 'Stand-in',
  imageUrl: '/stand-in/image.png',
  body: WALKING_ARTICLE,
});

function sendArticle(response: ServerResponse): void {
  response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(ARTICLE_PAGE);
}

export function serveStandInPage(name: string, response: ServerResponse): void {
  switch (name) {
    case 'article':
      return sendArticle(response);
    case 'slow':
      setTimeout(() => sendArticle(response), DELAY_MS).unref();
      return;
    case 'image.png':
      response.writeHead(200, { 'content-type': 'image/png' });
      response.end(readFileSync('assets/images/icon.png'));
      return;
    default:
      response.writeHead(name === 'forbidden' ? 403 : 404).end();
  }
}
