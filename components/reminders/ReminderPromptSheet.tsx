import { showOverlay, useOverlay } from '@/hooks/stores/overlay-store';
import { usePermissionActions } from '@/hooks/use-permission';
import type { Services } from '@/services/create-services';
import type { ReminderPrompt } from '@/services/notifications/permission-service';
import type { ReminderMode } from '@/types/item';

import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const PROMPTS = {
  notifications: {
    title: 'Saved. Want a nudge?',
    explanation: 'Morrowmark sends one quiet digest a day, plus any reminders you set yourself.',
    acceptLabel: 'Allow notifications',
  },
  exactAlarms: {
    title: 'Get reminders on time',
    explanation:
      'Android may deliver a reminder up to an hour late unless you allow “Alarms & reminders”.',
    acceptLabel: 'Open system settings',
  },
};

/** Shows, once each, what a reminder in `mode` still needs. Call it after the save. */
export async function showReminderPrompt(services: Services, mode: ReminderMode): Promise<void> {
  const { permissions, device } = services;
  const prompt = await permissions.takeReminderPrompt(mode).catch(device.logError);
  if (!prompt) return;
  await showOverlay(<ReminderPromptSheet prompt={prompt} />);
  if (prompt === 'notifications') await showReminderPrompt(services, mode);
}

function ReminderPromptSheet({ prompt }: { prompt: ReminderPrompt }) {
  const { title, explanation, acceptLabel } = PROMPTS[prompt];
  const { close } = useOverlay();
  const { requestPermission, openExactAlarmSettings } = usePermissionActions();

  async function acceptPrompt(): Promise<void> {
    await (prompt === 'notifications' ? requestPermission() : openExactAlarmSettings?.());
    close();
  }

  const footer = (
    <ButtonRow>
      <Button label="Not now" variant="outlined" onPress={close} />
      <Button label={acceptLabel} onPress={() => void acceptPrompt()} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} footer={footer}>
      <Text color="onSurfaceVariant">{explanation}</Text>
    </Sheet>
  );
}
