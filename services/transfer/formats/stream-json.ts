import { JSONParser } from '@streamparser/json';

import { JSON_BATCH_LENGTH, LINK_BATCH_SIZE } from '@/constants/transfer-limits';
import { UserError } from '@/utils/user-error';

import type { ReportProgress } from '../progress';
import { streamText, type TextSource, TRUNCATED_MESSAGE } from './byte-source';

const INVALID_JSON_MESSAGE = 'This file is damaged: it isn’t valid JSON. Export it again.';

interface JsonStreamOptions {
  /** The key of the top-level object's large array. Absent if the document is itself the array. */
  arrayKey?: string;
  /** Receives the array's elements, in batches. They are not kept. */
  onElements: (elements: unknown[]) => void | Promise<void>;
  /** Stops the stream early, given the top-level members that have been read so far. */
  isFinished?: (members: Record<string, unknown>) => boolean;
}

/** Returns the members of the top-level object, with an empty array under `arrayKey`. */
export async function streamJson(
  source: TextSource,
  reportProgress: ReportProgress,
  { arrayKey, onElements, isFinished = () => false }: JsonStreamOptions,
): Promise<Record<string, unknown>> {
  const members: Record<string, unknown> = Object.create(null);
  const elements: unknown[] = [];
  const parser = new JSONParser({ paths: arrayKey ? ['$.*', `$.${arrayKey}.*`] : ['$.*'] });
  parser.onValue = ({ value, key, parent, stack }) => {
    if (Array.isArray(parent)) elements.push(parent.pop());
    else if (stack.length === 1) members[String(key)] = value;
  };

  let batchLength = 0;
  async function flushBatch(): Promise<void> {
    batchLength = 0;
    if (elements.length > 0) await onElements(elements.splice(0));
  }

  async function parseText(text: string): Promise<void> {
    try {
      parser.write(text);
    } catch {
      throw new UserError(INVALID_JSON_MESSAGE);
    }
    batchLength += text.length;
    if (batchLength >= JSON_BATCH_LENGTH || elements.length >= LINK_BATCH_SIZE) await flushBatch();
  }

  await streamText(source, reportProgress, parseText, () => isFinished(members));
  if (!parser.isEnded && !isFinished(members)) throw new UserError(TRUNCATED_MESSAGE);
  await flushBatch();
  return members;
}
