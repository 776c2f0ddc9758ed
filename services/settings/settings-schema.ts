import * as z from 'zod/mini';

import {
  MAX_DIGEST_SIZE,
  MAX_READER_FONT_SIZE,
  MIN_DIGEST_SIZE,
  MIN_READER_FONT_SIZE,
} from '@/constants/limits';
import type { Settings } from '@/types/settings';

const timeSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

export const settingsSchema = z.object({
  digestEnabled: z.boolean(),
  digestTime: timeSchema,
  digestMax: z.int().check(z.gte(MIN_DIGEST_SIZE), z.lte(MAX_DIGEST_SIZE)),
  weeklyEnabled: z.boolean(),
  weeklyDay: z.int().check(z.gte(0), z.lte(6)),
  weeklyTime: timeSchema,
  customRemindersEnabled: z.boolean(),
  quietStart: z.nullable(timeSchema),
  quietEnd: z.nullable(timeSchema),
  theme: z.enum(['system', 'light', 'dark']),
  itemSort: z.enum(['newest', 'oldest', 'dueSoonest']),
  readerFontSize: z.int().check(z.gte(MIN_READER_FONT_SIZE), z.lte(MAX_READER_FONT_SIZE)),
  speechRate: z.number().check(z.gte(0.5), z.lte(2)),
}) satisfies z.ZodMiniType<Settings>;
