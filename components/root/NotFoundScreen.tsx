import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';

interface NotFoundScreenProps {
  title: string;
  description?: string;
}

/** `children` replace the default action, which leads to the Active tab. */
export function NotFoundScreen({ children, ...texts }: PropsWithChildren<NotFoundScreenProps>) {
  return (
    <Screen>
      <TopBar />
      <ScreenScrollView>
        <EmptyState {...texts}>
          {children ?? (
            <Button
              label="Go to my links"
              variant="outlined"
              onPress={() => router.dismissTo('/')}
            />
          )}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
