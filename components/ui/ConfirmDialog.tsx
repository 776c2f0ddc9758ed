import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/spacing';
import { showOverlay, useOverlay } from '@/hooks/stores/overlay-store';
import { useBackHandler } from '@/hooks/use-back-handler';
import { createStylesHook } from '@/hooks/use-theme';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Scrim, useOverlayFadeStyle } from './Scrim';
import { Text } from './Text';

interface Confirmation {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Asks before a destructive action, and resolves with whether the user agreed. */
export async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  let isConfirmed = false;
  await showOverlay(<ConfirmDialog {...confirmation} onConfirm={() => (isConfirmed = true)} />);
  return isConfirmed;
}

function ConfirmDialog(props: Confirmation & { onConfirm: () => void }) {
  const { title, description, confirmLabel, cancelLabel = 'Cancel', onConfirm } = props;
  const styles = useStyles();
  const fadeStyle = useOverlayFadeStyle();
  const { close, isClosing } = useOverlay();
  useBackHandler(!isClosing, close);

  function handleConfirm(): void {
    onConfirm();
    close();
  }

  return (
    <View style={styles.container}>
      <Scrim onPress={close} />
      <Animated.View
        role="alertdialog"
        aria-label={title}
        aria-modal={!isClosing}
        style={[styles.dialog, fadeStyle]}
      >
        <ScrollView contentContainerStyle={styles.texts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{description}</Text>
        </ScrollView>
        <ButtonRow>
          <Button label={cancelLabel} variant="outlined" onPress={close} />
          <Button label={confirmLabel} variant="destructive" onPress={handleConfirm} />
        </ButtonRow>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: SPACING.screenEdge,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceContainerLow,
  },
  texts: { gap: SPACING.sm },
}));
