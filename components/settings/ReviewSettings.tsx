import { showOverlay } from '@/hooks/stores/overlay-store';
import { useSettingsStore } from '@/hooks/stores/settings-store';
import { useServices } from '@/hooks/use-services';
import { useUpdateSettings } from '@/hooks/use-settings';

import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { ScheduleTimePicker, useScheduleTimeLabel } from './ScheduleTimePicker';
import { SettingSheet } from './SettingSheet';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'].map(
  (name, day) => ({ name, day }),
);

export function ReviewSettings() {
  const settings = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const timeLabel = useScheduleTimeLabel(settings.weeklyTime);
  return (
    <ListGroup label="Weekly review">
      <SwitchRow
        icon="calendar"
        label="Weekly review"
        isOn={settings.weeklyEnabled}
        onChange={(weeklyEnabled) => void updateSettings({ weeklyEnabled })}
      />
      <ListRow
        icon="clock"
        label="Day and time"
        value={`${WEEKDAYS[settings.weeklyDay]?.name}, ${timeLabel}`}
        onPress={() => void showOverlay(<ReviewTimeSheet />)}
      />
    </ListGroup>
  );
}

function ReviewTimeSheet() {
  const { firstWeekday } = useServices().device.getCalendarPreferences();
  const weekdays = [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
  return (
    <SettingSheet title="Weekly review">
      {({ weeklyDay, weeklyTime }, update) => (
        <>
          <ChipGroup>
            {weekdays.map(({ name, day }) => (
              <Chip
                key={day}
                role="radio"
                label={name}
                isSelected={day === weeklyDay}
                onPress={() => update({ weeklyDay: day })}
              />
            ))}
          </ChipGroup>
          <ScheduleTimePicker time={weeklyTime} onChange={(time) => update({ weeklyTime: time })} />
        </>
      )}
    </SettingSheet>
  );
}
