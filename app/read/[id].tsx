import { useLocalSearchParams } from 'expo-router';

import { ReaderScreen } from '@/components/reader/ReaderScreen';

export default function ReadRoute() {
  const { id, highlightId } = useLocalSearchParams<{ id: string; highlightId?: string }>();
  return <ReaderScreen key={id} itemId={id} highlightId={highlightId} />;
}
