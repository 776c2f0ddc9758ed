import {
  getDeviceState,
  getSettings,
  saveDeviceState,
  saveSettings,
} from '@/database/settings-repository';
import type { Settings } from '@/types/settings';

import { applyElapsedEvents } from '../reminders/apply-elapsed-events';
import type { ServiceContext } from '../service-context';
import { settingsSchema } from './settings-schema';

export function createSettingsService({ database, clock }: ServiceContext) {
  function updateSettings(patch: Partial<Settings>): Promise<Settings> {
    return database.runTransaction(async (sql) => {
      // Events before now follow the previous settings, and a newly due digest runs at once.
      const schedule = await applyElapsedEvents(sql, clock);
      const settings = settingsSchema.parse({ ...schedule.settings, ...patch });
      await saveSettings(sql, patch);
      await applyElapsedEvents(sql, clock);
      return settings;
    });
  }

  return {
    updateSettings,
    getSettings: () => database.runQuery(getSettings),
    getDeviceState: () => database.runQuery(getDeviceState),
    markIntroductionSeen: () =>
      database.runTransaction((sql) => saveDeviceState(sql, { hasSeenIntroduction: true })),
  };
}
