import { readFile } from 'node:fs/promises';

import type { Services } from '@/services/create-services';
import { createDownloads } from '@/services/previews/downloads';
import { extractArticle } from '@/services/reader/extract-article';
import { createFakeHttpClient } from '@/test/fakes/fake-http-client';

/** Treats the bytes of `filePath` as the response for `url`. */
export async function inspectPage(
  _services: Services,
  filePath: string,
  url: string,
  contentType: string,
) {
  const httpClient = createFakeHttpClient();
  httpClient.setResponse(url, await readFile(filePath), contentType);
  const { metadata, htmlResponse } = await createDownloads(httpClient).pages.takeRequest(url);
  const article = htmlResponse && extractArticle(htmlResponse);
  return { ...metadata, text: article?.text ?? '' };
}
