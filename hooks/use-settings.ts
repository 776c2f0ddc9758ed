import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Settings } from '@/types/settings';

import { runAction } from './run-action';
import { useSettingsStore } from './stores/settings-store';
import { useServices } from './use-services';

/** Returns a function that saves a settings patch and resolves with whether it succeeded. */
export function useUpdateSettings() {
  const { settings } = useServices();
  return (patch: Partial<Settings>) =>
    runAction(async () => useSettingsStore.setState(await settings.updateSettings(patch)));
}

export function useDeviceState() {
  const { settings } = useServices();
  return useQuery({ queryKey: ['deviceState'], queryFn: settings.getDeviceState });
}

export function useIntroduction() {
  const { settings, device } = useServices();
  const hasSeenIntroduction = useDeviceState().data?.hasSeenIntroduction ?? true;
  // Also kept in memory, so that a failing write cannot trap the user in the introduction.
  const [isDismissed, setIsDismissed] = useState(false);
  return {
    isVisible: !hasSeenIntroduction && !isDismissed,
    dismiss: () => {
      setIsDismissed(true);
      settings.markIntroductionSeen().catch(device.logError);
    },
  };
}
