import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { useSettingsStore } from '@/hooks/stores/settings-store';
import type { Listening } from '@/hooks/use-listening';
import { useUpdateSettings } from '@/hooks/use-settings';

import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';
import { BottomBar } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const formatRate = (rate: number) => `${rate}×`;
const RATE_OPTIONS = [0.75, 1, 1.25, 1.5, 2].map((value) => ({ value, label: formatRate(value) }));

export function ListenBar({ listening }: { listening: Listening }) {
  const rate = useSettingsStore((settings) => settings.speechRate);
  const updateSettings = useUpdateSettings();

  function showRateSheet(): void {
    void showOverlay(
      <OptionSheet
        title="Speed"
        options={RATE_OPTIONS}
        value={rate}
        onSelect={(speechRate) => void updateSettings({ speechRate })}
      />,
    );
  }

  return (
    <BottomBar>
      <View style={styles.row}>
        <Touchable
          aria-label={`Speed, ${formatRate(rate)}`}
          onPress={showRateSheet}
          style={styles.rate}
        >
          <Text variant="button" color="primary">
            {formatRate(rate)}
          </Text>
        </Touchable>
        <IconButton icon="skip-back" label="Previous paragraph" onPress={listening.skipBack} />
        <IconButton
          icon={listening.isPaused ? 'play' : 'pause'}
          label={listening.isPaused ? 'Resume' : 'Pause'}
          size={MIN_TOUCH_TARGET}
          color="onPrimary"
          background="primary"
          onPress={listening.togglePause}
        />
        <IconButton icon="skip-forward" label="Next paragraph" onPress={listening.skipForward} />
        <IconButton
          icon="x"
          label="Close player"
          size={MIN_TOUCH_TARGET}
          onPress={listening.stopListening}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  rate: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
