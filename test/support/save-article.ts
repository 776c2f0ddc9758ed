import { saveArticles } from '@/database/article-repository';

import type { TestApp } from './create-test-app';

/** Stores `text` as the item's article, as if its page had been fetched. */
export function saveArticleText({ services, clock }: TestApp, itemId: string, text: string) {
  return services.database.runTransaction((sql) =>
    saveArticles(sql, [
      {
        itemId,
        text,
        blocks: [{ type: 'paragraph', text }],
        wordCount: text.split(' ').length,
        byline: '',
        language: null,
        direction: 'ltr',
        fetchedAt: clock.getNow().toISOString(),
        readingBlockIndex: 0,
      },
    ]),
  );
}
