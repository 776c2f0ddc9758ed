import type { HttpResponse } from '@/types/http';

import { encodePng } from '../stand-ins/browser-file-storage';
import { renderSamplePage } from './render-sample-page';
import { SAMPLE_IMAGES } from './sample-images';
import { SAMPLE_LINKS } from './sample-links';

const IMAGE_WIDTH = 600;
const IMAGE_HEIGHT = 400;

/** Answers for a sample link or its image, and fails for any other URL. */
export async function getSampleResponse(url: string): Promise<HttpResponse> {
  const { origin, pathname, hostname, searchParams } = new URL(url);
  const link = SAMPLE_LINKS.find((candidate) => candidate.url === origin + pathname);
  if (!link) throw new Error(`No sample page has the URL ${url}`);

  if (link.image && searchParams.has('image')) {
    const bytes = await rasterizeImage(SAMPLE_IMAGES[link.image]);
    return { finalUrl: url, contentType: 'image/png', bytes };
  }
  const siteName = hostname.replace('.example', '');
  const page = renderSamplePage({ ...link, siteName, imageUrl: link.image && '?image' });
  return {
    finalUrl: url,
    contentType: 'text/html; charset=utf-8',
    bytes: new TextEncoder().encode(page),
  };
}

async function rasterizeImage(shapes: string): Promise<Uint8Array> {
  const size = `width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return encodePng(image, IMAGE_WIDTH, IMAGE_HEIGHT);
}
