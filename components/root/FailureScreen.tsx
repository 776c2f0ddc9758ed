import type { ErrorBoundaryProps } from 'expo-router';
import type { ComponentProps } from 'react';

import { ErrorState } from '../ui/ErrorState';
import { Screen, ScreenScrollView } from '../ui/Screen';

export function FailureScreen(props: ComponentProps<typeof ErrorState>) {
  return (
    <Screen>
      <ScreenScrollView>
        <ErrorState {...props} />
      </ScreenScrollView>
    </Screen>
  );
}

export function RenderFailureScreen({ error, retry }: ErrorBoundaryProps) {
  return <FailureScreen title="Something went wrong" error={error} onRetry={() => void retry()} />;
}
