import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { navigateBack, navigateToItem } from '@/hooks/navigation';
import { useItemActions } from '@/hooks/use-item-actions';
import { useReviewProgress } from '@/hooks/use-review';
import { formatCount } from '@/utils/text';

import { ItemCard } from '../items/ItemCard';
import { ItemSection } from '../items/ItemSection';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryView } from '../ui/QueryView';
import { BottomBar, ScreenScrollView } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ReviewCard } from './ReviewCard';
import { ReviewTopBar } from './ReviewTopBar';

interface ReviewRoundProps {
  itemIds: string[];
  onNextRound: () => void;
}

export function ReviewRound({ itemIds, onNextRound }: ReviewRoundProps) {
  const progress = useReviewProgress(itemIds);
  const { setReminder, archiveItems, deleteItems } = useItemActions();
  const [item, ...nextItems] = progress.data?.remainingItems ?? [];

  if (!item) {
    return (
      <>
        <ReviewTopBar />
        <QueryView query={progress}>
          {({ totalCount }) => (
            <RoundEnd decidedCount={itemIds.length} totalCount={totalCount} onNext={onNextRound} />
          )}
        </QueryView>
      </>
    );
  }

  const position = itemIds.length - nextItems.length;
  const currentIds = [item.id];
  return (
    <>
      <ReviewTopBar>
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          aria-live="polite"
          style={styles.counter}
        >
          {`${position} of ${itemIds.length}`}
        </Text>
      </ReviewTopBar>
      <View style={styles.progress}>
        <ProgressBar label="Review progress" progress={(position - 1) / itemIds.length} />
      </View>
      <ScreenScrollView key={item.id}>
        <View>
          <ReviewCard item={item} />
          <Button
            label="Keep without reminder"
            variant="text"
            onPress={() =>
              void setReminder(currentIds, { mode: 'none' }, 'Kept without a reminder')
            }
          />
        </View>
        <ItemSection label="Up next" items={nextItems}>
          {(next) => <ItemCard item={next} isBrief onPress={() => navigateToItem(next.id)} />}
        </ItemSection>
      </ScreenScrollView>
      <BottomBar>
        <ButtonRow>
          <Button
            label="Delete"
            icon="trash-2"
            variant="destructive"
            style={styles.decision}
            onPress={() => void deleteItems(currentIds)}
          />
          <Button
            label="Archive"
            icon="archive"
            variant="outlined"
            style={styles.decision}
            onPress={() => void archiveItems(currentIds)}
          />
          <Button
            label="Keep"
            icon="sunrise"
            style={styles.decision}
            onPress={() => void setReminder(currentIds, { mode: 'digest' }, 'In your next digest')}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
}

function RoundEnd(props: { decidedCount: number; totalCount: number; onNext: () => void }) {
  const { decidedCount, totalCount, onNext } = props;
  const summary = `You went through ${formatCount(decidedCount, 'item')}.`;
  const texts =
    decidedCount === 0
      ? {
          title: 'Nothing to review',
          description: 'Links you pass over twice, or leave for two weeks, come here.',
        }
      : { title: totalCount > 0 ? 'Round finished' : 'Review finished', description: summary };
  return (
    <ScreenScrollView>
      <EmptyState icon="check" tone="success" {...texts}>
        {totalCount > 0 && (
          <Button
            label={`Continue with ${formatCount(totalCount, 'more item')}`}
            onPress={onNext}
          />
        )}
        <Button label="Done" variant="outlined" onPress={navigateBack} />
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  counter: { marginEnd: SPACING.sm },
  progress: { paddingHorizontal: SPACING.screenEdge, paddingBottom: SPACING.screenEdge },
  decision: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
