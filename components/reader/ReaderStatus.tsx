import { ActivityIndicator } from 'react-native';

import { useItemActions } from '@/hooks/use-item-actions';
import { useReaderActions } from '@/hooks/use-reader';
import { useColors } from '@/hooks/use-theme';
import type { ReaderState } from '@/services/reader/reader-state';
import type { Item } from '@/types/item';
import { getDisplayHost } from '@/utils/url';
import { getUserMessage } from '@/utils/user-error';

import { EmptyState } from '../ui/EmptyState';
import { ButtonRow } from '../ui/ButtonRow';
import { Button } from '../ui/Button';

interface ReaderStatusProps {
  item: Item;
  state: Exclude<ReaderState, { type: 'ready' }>;
}

/** Says why there is no text to read, and what to do next. */
export function ReaderStatus({ item, state }: ReaderStatusProps) {
  const colors = useColors();
  const { openLink } = useItemActions();
  const { retryFetch } = useReaderActions();
  const host = getDisplayHost(item.url);
  const linkButtonProps = {
    label: 'Open link',
    icon: 'external-link',
    onPress: () => void openLink(item),
  } as const;

  switch (state.type) {
    case 'fetching':
      return (
        <EmptyState title="Fetching the article…" description="It will then be available offline.">
          <ActivityIndicator aria-label="Fetching the article" color={colors.primary} />
        </EmptyState>
      );
    case 'offline':
      return (
        <EmptyState
          icon="wifi-off"
          tone="tertiary"
          title="Not available offline yet — open when connected"
          description="Morrowmark saves the text as soon as you are back online."
        />
      );
    case 'notArticle':
      return (
        <EmptyState
          icon="layout"
          title="There’s no article to show here"
          description={`This link is best seen on ${host}.`}
        >
          <Button {...linkButtonProps} />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle"
          tone="error"
          title="The article couldn’t be fetched"
          description={getUserMessage(
            state.storageError,
            `Your link is saved, but ${host} didn’t send the page.`,
          )}
        >
          <ButtonRow>
            <Button label="Retry" icon="refresh-cw" onPress={() => retryFetch(item.id)} />
            <Button {...linkButtonProps} variant="outlined" />
          </ButtonRow>
        </EmptyState>
      );
  }
}
