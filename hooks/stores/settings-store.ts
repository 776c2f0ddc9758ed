import { create } from 'zustand';

import { DEFAULT_SETTINGS } from '@/constants/default-settings';
import type { Settings } from '@/types/settings';

/** A mirror of the settings table, so that components read settings without a loading state. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);
