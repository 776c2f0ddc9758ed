import * as z from 'zod/mini';

import type { SourceLink } from '@/types/transfer';

import type { ReportProgress } from '../progress';
import type { TextSource } from './byte-source';
import { buildSourceLink } from './source-link';
import { streamJson } from './stream-json';

// Pinboard writes `false` for a missing title.
const textSchema = z.catch(z.string(), '');

const postSchema = z.object({
  href: textSchema,
  description: textSchema,
  extended: textSchema,
  time: z.catch(z.union([z.string(), z.number()]), ''),
  tags: z.catch(z.union([z.string(), z.array(z.string())]), ''),
});

export async function readPinboardJson(
  source: TextSource,
  reportProgress: ReportProgress,
): Promise<SourceLink[]> {
  const batches: SourceLink[][] = [];
  await streamJson(source, reportProgress, {
    onElements: (posts) => void batches.push(posts.map(getSourceLink)),
  });
  return batches.flat();
}

function getSourceLink(value: unknown): SourceLink {
  const { data: post } = postSchema.safeParse(value);
  if (!post) return buildSourceLink('');
  return buildSourceLink(post.href, {
    title: post.description,
    note: post.extended,
    tagNames: Array.isArray(post.tags) ? post.tags : post.tags.split(/\s+/),
    dateText: String(post.time),
  });
}
