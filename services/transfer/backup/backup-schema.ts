import * as z from 'zod/mini';

import { DEFAULT_BUCKET_EMOJI } from '@/constants/bucket-styles';
import {
  MAX_BYLINE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_SITE_NAME_LENGTH,
} from '@/constants/content-limits';
import { sanitizeText, truncateText } from '@/utils/text';
import { UserError } from '@/utils/user-error';

import { parseLink } from '../../links/parse-link';
import { articleBlocksSchema } from '../../reader/article-schema';
import { settingsSchema } from '../../settings/settings-schema';

/** Long enough for any emoji sequence, and for any language tag. */
const MAX_SYMBOL_LENGTH = 35;

/** Ids appear in routes and notification ids, so they hold no separators or dots. */
const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
const countSchema = z.int().check(z.gte(0));

/** Instants are compared as text, which needs one spelling and a year of four digits. */
const instantSchema = z.pipe(
  z.pipe(
    z.iso.datetime({ offset: true }),
    z.transform((text) => new Date(text).toISOString()),
  ),
  z.string().check(z.regex(/^[1-9]/)),
);

function createTextSchema(maxLength = Infinity) {
  const limitText = (text: string) => truncateText(sanitizeText(text), maxLength);
  return z.pipe(z.string(), z.transform(limitText));
}

function createNullableSchema<Schema extends z.ZodMiniType>(schema: Schema) {
  return z._default(z.nullable(schema), null);
}

const previewSchema = z.object({
  state: z.enum(['pending', 'ready', 'failed']),
  attempts: countSchema,
  isDeferred: z._default(z.boolean(), false),
  hasNoArticle: z._default(z.boolean(), false),
  siteName: createTextSchema(MAX_SITE_NAME_LENGTH),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  imageUrl: createNullableSchema(
    z.pipe(
      z.string(),
      z.transform((url) => parseLink(url)?.url ?? null),
    ),
  ),
  fetchedAt: createNullableSchema(instantSchema),
});

const articleSchema = z.object({
  wordCount: countSchema,
  fetchedAt: instantSchema,
  byline: createTextSchema(MAX_BYLINE_LENGTH),
  language: createNullableSchema(createTextSchema(MAX_SYMBOL_LENGTH)),
  direction: z.enum(['ltr', 'rtl']),
  readingBlockIndex: countSchema,
  blocks: articleBlocksSchema,
});

const highlightSchema = z.object({
  id: idSchema,
  blockIndex: countSchema,
  startOffset: countSchema,
  endOffset: countSchema,
  text: createTextSchema(),
  createdAt: instantSchema,
});

export const backupItemSchema = z.object({
  id: idSchema,
  url: z.string(),
  title: z.string(),
  isTitleEdited: z._default(z.boolean(), false),
  note: z.string(),
  bucketId: createNullableSchema(z.string()),
  tagIds: z.array(z.string()),
  status: z.enum(['active', 'snoozed', 'archived']),
  reminderMode: z.enum(['digest', 'custom', 'none']),
  dueAt: createNullableSchema(instantSchema),
  dueLocalDate: createNullableSchema(z.iso.date()),
  reminderElapsedAt: createNullableSchema(instantSchema),
  snoozeCount: countSchema,
  ignoredCount: countSchema,
  lastSurfacedAt: createNullableSchema(instantSchema),
  lastActedAt: createNullableSchema(instantSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  archivedAt: createNullableSchema(instantSchema),
  preview: createNullableSchema(previewSchema),
  readableText: createNullableSchema(articleSchema),
  highlights: z._default(z.array(highlightSchema), []),
});

const bucketSchema = z.object({
  id: idSchema,
  name: z.string(),
  color: z.string().check(z.regex(/^#[\da-f]{6}$/i)),
  emoji: z._default(createTextSchema(MAX_SYMBOL_LENGTH), DEFAULT_BUCKET_EMOJI),
  sortIndex: z.int32().check(z.gte(0)),
  createdAt: instantSchema,
});

/** What a restore needs before the first item. */
export const backupHeaderSchema = z.object({
  schemaVersion: z.int().check(z.gte(1)),
  settings: z.partial(settingsSchema),
  buckets: z.array(bucketSchema),
  tags: z.array(z.object({ id: idSchema, name: z.string() })),
});

const runSchema = z.object({
  kind: z.enum(['daily', 'weekly']),
  runAt: instantSchema,
  localDate: z.iso.date(),
  itemIds: z.array(z.string()),
  skippedItemIds: z._default(z.array(z.string()), []),
});

/** The items have been streamed out of `items` by the time that this is checked. */
export const backupBodySchema = z.object({
  items: z.array(z.unknown()),
  digestRuns: z.array(runSchema),
});

export type BackupItem = z.infer<typeof backupItemSchema>;
export type BackupRun = z.infer<typeof runSchema>;

/** @param location Where `value` is in the file, such as " of link 12". */
export function parseBackupValue<Schema extends z.ZodMiniType>(
  schema: Schema,
  value: unknown,
  location = '',
): z.infer<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.');
  const subject = field ? `“${field}”` : 'the content';
  throw new UserError(
    `This backup is damaged: ${subject}${location} is missing or not valid. Export it again.`,
  );
}
