import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useHighlights } from '@/hooks/use-highlights';
import { useItem } from '@/hooks/use-items';
import { useArticle, useArticleImages, useReaderState, useReaderVisit } from '@/hooks/use-reader';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';
import { ArticleView } from './ArticleView';
import { ReaderStatus } from './ReaderStatus';

interface ReaderScreenProps {
  itemId: string;
  highlightId: string | undefined;
}

export function ReaderScreen({ itemId, highlightId }: ReaderScreenProps) {
  useReaderVisit(itemId);
  const itemQuery = useItem(itemId);
  const stateQuery = useReaderState(itemId);
  const { data: item } = itemQuery;
  const { data: state } = stateQuery;
  const articleQuery = useArticle(itemId, state?.type === 'ready' ? state.fetchedAt : null);
  const imagesQuery = useArticleImages(itemId);
  const highlightsQuery = useHighlights(itemId);

  if (item === null || item?.deletedAt) {
    return (
      <StatusScreen>
        <EmptyState icon="trash-2" title="This link has been deleted">
          <Button label="Go back" variant="outlined" onPress={navigateBack} />
        </EmptyState>
      </StatusScreen>
    );
  }
  if (item && state && state.type !== 'ready') {
    return (
      <StatusScreen>
        <ReaderStatus item={item} state={state} />
      </StatusScreen>
    );
  }
  if (
    item &&
    state?.type === 'ready' &&
    articleQuery.data &&
    imagesQuery.data &&
    highlightsQuery.data
  ) {
    return (
      <Screen>
        <ArticleView
          key={state.fetchedAt}
          item={item}
          siteName={state.siteName}
          article={articleQuery.data}
          images={imagesQuery.data}
          storedHighlights={highlightsQuery.data}
          highlightId={highlightId}
        />
      </Screen>
    );
  }
  return (
    <PendingScreen queries={[itemQuery, stateQuery, articleQuery, imagesQuery, highlightsQuery]} />
  );
}

function StatusScreen({ children }: PropsWithChildren) {
  return (
    <Screen>
      <TopBar />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}

function PendingScreen({ queries }: { queries: UseQueryResult[] }) {
  const failedQueries = queries.filter((query) => query.isError);
  const retryQueries = () => failedQueries.forEach((query) => void query.refetch());
  return (
    <Screen>
      <TopBar />
      {failedQueries[0] ? (
        <ErrorState error={failedQueries[0].error} onRetry={retryQueries} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
