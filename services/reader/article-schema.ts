import * as z from 'zod/mini';

import { MAX_LIST_DEPTH } from '@/constants/content-limits';
import type { ArticleBlock } from '@/types/article';

import { parseLink } from '../links/parse-link';

const httpUrlSchema = z.string().check(z.refine((url) => parseLink(url) !== null));
const offsetSchema = z.int().check(z.gte(0));
const rangeFields = { start: offsetSchema, end: offsetSchema };

const markSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['bold', 'italic', 'code']), ...rangeFields }),
  z.object({ type: z.literal('link'), url: httpUrlSchema, ...rangeFields }),
]);

const textFields = { text: z.string(), marks: z.optional(z.array(markSchema)) };

/** Validates blocks that come from a file. */
export const articleBlocksSchema = z.array(
  z.discriminatedUnion('type', [
    z.object({ type: z.enum(['paragraph', 'quote']), ...textFields }),
    z.object({ type: z.literal('heading'), level: z.literal([2, 3]), ...textFields }),
    z.object({
      type: z.literal('listItem'),
      marker: z.string(),
      depth: z.int().check(z.gte(0), z.lte(MAX_LIST_DEPTH)),
      ...textFields,
    }),
    z.object({ type: z.literal('code'), text: z.string() }),
    z.object({
      type: z.literal('table'),
      hasHeader: z.boolean(),
      rows: z.array(z.array(z.union([z.string(), z.object({ iconUrl: httpUrlSchema })]))),
    }),
    z.object({
      type: z.literal('image'),
      url: httpUrlSchema,
      altText: z.string(),
      caption: z.string(),
    }),
  ]),
) satisfies z.ZodMiniType<ArticleBlock[]>;
