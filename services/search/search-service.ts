import { PAGE_SIZE } from '@/constants/limits';
import { getItemSummaries } from '@/database/item-repository';
import { findSearchHits, getArticleTexts } from '@/database/search-repository';
import type { SearchCursor, SearchPage, SearchQuery } from '@/types/search';
import { getSegments } from '@/utils/search-text';

import type { ServiceContext } from '../service-context';
import { buildSnippet, findMatchRanges } from './find-matches';

export function createSearchService({ database }: ServiceContext) {
  function searchItems(query: SearchQuery, cursor: SearchCursor | null): Promise<SearchPage> {
    return database.runQuery(async (sql) => {
      const hits = await findSearchHits(sql, query, cursor, PAGE_SIZE);
      const itemIds = hits.map((hit) => hit.id);
      const articleHitIds = hits
        .filter(({ tier }) => tier === 'article' || tier === 'tagAndArticle')
        .map((hit) => hit.id);
      const articleTexts = await getArticleTexts(sql, articleHitIds);
      const segments = getSegments(query.text);

      const results = (await getItemSummaries(sql, itemIds)).map((item) => ({
        item,
        isArticleMatch: articleTexts.has(item.id),
        titleRanges: findMatchRanges(item.title, segments),
        snippet: buildSnippet(articleTexts.get(item.id) ?? item.note, segments),
      }));
      const lastHit = hits[PAGE_SIZE - 1];
      return { results, nextCursor: lastHit ? { tier: lastHit.tier, rowId: lastHit.rowId } : null };
    });
  }

  async function getMatchingItemIds(query: SearchQuery): Promise<string[]> {
    const hits = await database.runQuery((sql) =>
      findSearchHits(sql, query, null, Number.MAX_SAFE_INTEGER),
    );
    return hits.map((hit) => hit.id);
  }

  return { searchItems, getMatchingItemIds };
}
