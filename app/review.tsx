import { useState } from 'react';

import { ReviewRound } from '@/components/review/ReviewRound';
import { ReviewTopBar } from '@/components/review/ReviewTopBar';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useReviewRound } from '@/hooks/use-review';

export default function ReviewRoute() {
  const [roundIndex, setRoundIndex] = useState(0);
  const round = useReviewRound(roundIndex);
  return (
    <Screen>
      {round.data === undefined && <ReviewTopBar />}
      <QueryView query={round}>
        {(itemIds) => (
          <ReviewRound itemIds={itemIds} onNextRound={() => setRoundIndex(roundIndex + 1)} />
        )}
      </QueryView>
    </Screen>
  );
}
