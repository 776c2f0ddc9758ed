import {
  MAX_BUCKET_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TAGS_PER_ITEM,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from '@/constants/limits';
import type { AdjustmentReason } from '@/types/transfer';
import { removeDuplicates } from '@/utils/collections';
import { collapseWhitespace, sanitizeText, truncateText } from '@/utils/text';

import { type Link, parseLink } from '../../links/parse-link';
import { normalizeTagName } from '../../tags/tag-names';
import type { ImportReport } from './import-report';

export type FieldParser = ReturnType<typeof createFieldParser>;

/** Applies the limits of typed input, but shortens and reports a value instead of rejecting it. */
export function createFieldParser(report: ImportReport) {
  function limitLength(text: string, maxLength: number, reason: AdjustmentReason, name = text) {
    if (text.length <= maxLength) return text;
    report.recordAdjustment(reason, name);
    return truncateText(text, maxLength).trimEnd();
  }

  /** Returns null, and reports why, if `url` would be refused in a share. */
  function parseUrl(url: string, title: string): Link | null {
    const link = parseLink(url);
    if (link) return link;
    const isTooLong = url.length > MAX_URL_LENGTH && /^\s*https?:/i.test(url);
    if (url.trim() === '') report.recordSkip('missingUrl', title);
    else report.recordSkip(isTooLong ? 'urlTooLong' : 'notWebLink', url);
    return null;
  }

  function limitTags(tags: string[], link: Link): string[] {
    const distinctTags = removeDuplicates(tags).filter((tag) => tag !== '');
    if (distinctTags.length > MAX_TAGS_PER_ITEM) report.recordAdjustment('tooManyTags', link.url);
    return distinctTags.slice(0, MAX_TAGS_PER_ITEM);
  }

  return {
    parseUrl,
    limitTags,
    parseTitle: (title: string) =>
      limitLength(collapseWhitespace(title), MAX_TITLE_LENGTH, 'titleShortened'),
    parseNote: (note: string, link: Link) =>
      limitLength(sanitizeText(note).trim(), MAX_NOTE_LENGTH, 'noteShortened', link.url),
    parseTagName: (name: string) =>
      limitLength(normalizeTagName(name), MAX_TAG_NAME_LENGTH, 'tagShortened'),
    parseBucketName: (name: string) =>
      limitLength(collapseWhitespace(name), MAX_BUCKET_NAME_LENGTH, 'bucketShortened'),
  };
}
