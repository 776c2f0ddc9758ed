import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useSettingsStore } from '@/hooks/stores/settings-store';
import { useUpdateSettings } from '@/hooks/use-settings';
import type { ThemePreference } from '@/types/settings';

import { SectionLabel } from '../ui/SectionLabel';
import { type Option, SegmentedControl } from '../ui/SegmentedControl';

const OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'System', icon: 'smartphone' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function ThemeSettings() {
  const theme = useSettingsStore((settings) => settings.theme);
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.section}>
      <SectionLabel>Theme</SectionLabel>
      <SegmentedControl
        label="Theme"
        options={OPTIONS}
        value={theme}
        onChange={(nextTheme) => void updateSettings({ theme: nextTheme })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
