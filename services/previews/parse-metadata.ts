import { Parser } from 'htmlparser2';

import { MAX_DESCRIPTION_LENGTH, MAX_SITE_NAME_LENGTH } from '@/constants/content-limits';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import type { HttpResponse } from '@/types/http';
import type { PageMetadata } from '@/types/preview';
import { yieldToEventLoop } from '@/utils/async';
import { collapseWhitespace, truncateText } from '@/utils/text';

import { createPageDecoder } from './page-decoder';
import { resolveHttpUrl } from './resolve-url';

const CHUNK_BYTE_COUNT = 4096;
const MAX_SCANNED_BYTE_COUNT = 2 * 1024 * 1024;
const TIME_SLICE_MS = 12;

/** Tag names in order of preference. `<title>` stands for that element's text. */
const SOURCES = {
  title: ['og:title', 'twitter:title', '<title>'],
  siteName: ['og:site_name', 'application-name'],
  description: ['og:description', 'twitter:description', 'description'],
  image: ['og:image', 'og:image:secure_url', 'og:image:url', 'twitter:image', 'twitter:image:src'],
};

/** Reads Open Graph, Twitter card and `<title>` values in short slices, without building a DOM. */
export async function parseMetadata(response: HttpResponse): Promise<PageMetadata> {
  const tags = await scanTags(response);
  const getText = (names: string[], maxLength: number) =>
    truncateText(names.map((name) => tags.get(name)).find(Boolean) ?? '', maxLength);
  const baseUrl = resolveHttpUrl(tags.get('<base>'), response.finalUrl) ?? response.finalUrl;
  const imageUrls = SOURCES.image.map((name) => resolveHttpUrl(tags.get(name), baseUrl));
  return {
    title: getText(SOURCES.title, MAX_TITLE_LENGTH),
    siteName: getText(SOURCES.siteName, MAX_SITE_NAME_LENGTH),
    description: getText(SOURCES.description, MAX_DESCRIPTION_LENGTH),
    imageUrl: imageUrls.find(Boolean) ?? null,
  };
}

async function scanTags(response: HttpResponse): Promise<Map<string, string>> {
  const { parser, tags, isComplete } = createTagCollector();
  const decoder = createPageDecoder(response);
  const byteCount = Math.min(response.bytes.length, MAX_SCANNED_BYTE_COUNT);
  let sliceStartTime = performance.now();
  for (let offset = 0; offset < byteCount && !isComplete(); offset += CHUNK_BYTE_COUNT) {
    const chunk = response.bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    parser.write(decoder.decode(chunk, { stream: true }));
    if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
  }
  return tags;
}

function createTagCollector() {
  const tags = new Map<string, string>();
  let titleText: string | null = null;
  let svgDepth = 0;
  let isPastTags = false;

  function addTag(name: string | undefined, value = ''): void {
    const key = name?.toLowerCase();
    if (key && !tags.get(key)) tags.set(key, collapseWhitespace(value));
  }

  const parser = new Parser({
    onopentag(name, attributes) {
      if (name === 'meta') {
        addTag(attributes.property, attributes.content);
        addTag(attributes.name, attributes.content);
      } else if (name === 'base') addTag('<base>', attributes.href);
      else if (name === 'title' && svgDepth === 0) titleText = '';
      else if (name === 'svg') svgDepth += 1;
      // Some sites put their tags in the body, so the end of the head alone proves nothing.
      else if ((name === 'body' || name === 'div') && tags.get('og:title')) isPastTags = true;
    },
    ontext(text) {
      if (titleText !== null) titleText += text;
    },
    onclosetag(name) {
      if (name === 'svg') svgDepth -= 1;
      if (name !== 'title' || titleText === null) return;
      addTag('<title>', titleText);
      titleText = null;
    },
  });

  const preferredNames = Object.values(SOURCES).map(([name = '']) => name);
  const isComplete = () => isPastTags || preferredNames.every((name) => tags.get(name));
  return { parser, tags, isComplete };
}
