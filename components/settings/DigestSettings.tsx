import { StyleSheet } from 'react-native';

import { MAX_DIGEST_SIZE, MIN_DIGEST_SIZE } from '@/constants/limits';
import { SPACING } from '@/constants/spacing';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { useSettingsStore } from '@/hooks/stores/settings-store';
import { useUpdateSettings } from '@/hooks/use-settings';
import { clampNumber } from '@/utils/numbers';

import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { ScheduleTimePicker, useScheduleTimeLabel } from './ScheduleTimePicker';
import { SettingSheet } from './SettingSheet';

const SIZE_PRESETS = [MIN_DIGEST_SIZE, 10, 15, 20, 30, MAX_DIGEST_SIZE];

export function DigestSettings() {
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const timeLabel = useScheduleTimeLabel(settings.digestTime);
  return (
    <ListGroup label="Daily digest">
      <SwitchRow
        icon="sunrise"
        label="Daily digest"
        isOn={settings.digestEnabled}
        onChange={(digestEnabled) => void updateSettings({ digestEnabled })}
      />
      <ListRow
        icon="clock"
        label="Time"
        value={timeLabel}
        onPress={() => void showOverlay(<DigestTimeSheet />)}
      />
      <ListRow
        icon="layers"
        label="Maximum items"
        value={String(settings.digestMax)}
        onPress={() => void showOverlay(<DigestSizeSheet />)}
      />
    </ListGroup>
  );
}

function DigestTimeSheet() {
  return (
    <SettingSheet title="Digest time">
      {({ digestTime }, update) => (
        <ScheduleTimePicker time={digestTime} onChange={(time) => update({ digestTime: time })} />
      )}
    </SettingSheet>
  );
}

function DigestSizeSheet() {
  return (
    <SettingSheet title="Maximum items">
      {({ digestMax }, update) => (
        <>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {`Choose between ${MIN_DIGEST_SIZE} and ${MAX_DIGEST_SIZE} items. Any that don’t fit lead the next day’s digest.`}
          </Text>
          <Card style={styles.card}>
            <Stepper
              label="maximum items"
              valueText={String(digestMax)}
              onStep={(direction) =>
                update({
                  digestMax: clampNumber(digestMax + direction, MIN_DIGEST_SIZE, MAX_DIGEST_SIZE),
                })
              }
            />
          </Card>
          <ChipRow>
            {SIZE_PRESETS.map((size) => (
              <Chip
                key={size}
                role="radio"
                label={String(size)}
                isSelected={size === digestMax}
                onPress={() => update({ digestMax: size })}
              />
            ))}
          </ChipRow>
        </>
      )}
    </SettingSheet>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', padding: SPACING.md } });
