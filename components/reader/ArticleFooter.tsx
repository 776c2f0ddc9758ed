import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

import { Button } from '../ui/Button';

interface ArticleFooterProps {
  /** Undefined if the item is already archived. */
  onDone: (() => void) | undefined;
  onOpenLink: () => void;
}

export function ArticleFooter({ onDone, onOpenLink }: ArticleFooterProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + SPACING.xxl }]}>
      {onDone && <Button label="Done" icon="check" variant="success" onPress={onDone} />}
      <Button label="Open link" icon="external-link" variant="text" onPress={onOpenLink} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    gap: SPACING.sm,
    marginTop: SPACING.xxl,
    paddingTop: SPACING.xl,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
