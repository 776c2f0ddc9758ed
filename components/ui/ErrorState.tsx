import { getUserMessage } from '@/utils/user-error';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title = 'This couldn’t be loaded', error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title={title}
      description={getUserMessage(error, 'Your saved links have not been changed.')}
    >
      <Button label="Retry" icon="refresh-cw" variant="outlined" onPress={onRetry} />
    </EmptyState>
  );
}
