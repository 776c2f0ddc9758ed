import { type ReactNode, useState } from 'react';

import { useSettingsStore } from '@/hooks/stores/settings-store';
import { useUpdateSettings } from '@/hooks/use-settings';
import type { Settings } from '@/types/settings';

import { useCloseOnSuccess } from '../items/item-sheet';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface SettingSheetProps {
  title: string;
  /** Receives the settings with the unsaved changes applied. */
  children: (settings: Settings, update: (patch: Partial<Settings>) => void) => ReactNode;
}

/** Saves on Done, because a time passed on the way to another could start today's digest. */
export function SettingSheet({ title, children }: SettingSheetProps) {
  const storedSettings = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const closeOnSuccess = useCloseOnSuccess();
  const [changes, setChanges] = useState<Partial<Settings>>({});
  const footer = (
    <Button label="Done" onPress={() => void closeOnSuccess(() => updateSettings(changes))} />
  );
  return (
    <Sheet title={title} footer={footer}>
      {children({ ...storedSettings, ...changes }, (patch) => setChanges({ ...changes, ...patch }))}
    </Sheet>
  );
}
