import { showOverlay } from '@/hooks/stores/overlay-store';
import { useSettingsStore } from '@/hooks/stores/settings-store';
import { useDateLabels } from '@/hooks/use-date-labels';
import { usePermissionActions } from '@/hooks/use-permission';
import { useUpdateSettings } from '@/hooks/use-settings';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { SwitchRow } from '../ui/SwitchRow';
import { TimePicker } from '../ui/TimePicker';
import { SettingSheet } from './SettingSheet';

const SUGGESTED_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

export function ReminderSettings() {
  const { customRemindersEnabled, quietStart, quietEnd } = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const { formatTimeOfDay } = useDateLabels();
  const { openExactAlarmSettings } = usePermissionActions();
  const hasQuietHours = quietStart !== null && quietEnd !== null && quietStart !== quietEnd;

  return (
    <ListGroup label="Reminders">
      <SwitchRow
        icon="bell"
        label="Individual reminders"
        isOn={customRemindersEnabled}
        onChange={(isOn) => void updateSettings({ customRemindersEnabled: isOn })}
      />
      <ListRow
        icon="moon"
        label="Quiet hours"
        value={
          hasQuietHours ? `${formatTimeOfDay(quietStart)} – ${formatTimeOfDay(quietEnd)}` : 'Off'
        }
        onPress={() => void showOverlay(<QuietHoursSheet />)}
      />
      {openExactAlarmSettings && (
        <ListRow
          icon="watch"
          label="On-time reminders"
          description="Allow “Alarms & reminders” so that Android doesn’t delay them"
          onPress={() => void openExactAlarmSettings()}
        />
      )}
    </ListGroup>
  );
}

function QuietHoursSheet() {
  return (
    <SettingSheet title="Quiet hours">
      {({ quietStart, quietEnd }, update) => (
        <>
          <ListGroup>
            <SwitchRow
              icon="moon"
              label="Quiet hours"
              description="Notifications wait until they end"
              isOn={quietStart !== null}
              onChange={(isOn) => update(isOn ? SUGGESTED_QUIET_HOURS : NO_QUIET_HOURS)}
            />
          </ListGroup>
          {quietStart !== null && quietEnd !== null && (
            <>
              <SectionLabel>From</SectionLabel>
              <TimePicker
                time={quietStart}
                presets={['20:00', '21:00', '22:00', '23:00', '00:00']}
                onChange={(time) => update({ quietStart: time })}
              />
              <SectionLabel>Until</SectionLabel>
              <TimePicker
                time={quietEnd}
                presets={['06:00', '07:00', '08:00', '09:00', '10:00']}
                onChange={(time) => update({ quietEnd: time })}
              />
            </>
          )}
        </>
      )}
    </SettingSheet>
  );
}
