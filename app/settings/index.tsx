import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { AboutSettings } from '@/components/settings/AboutSettings';
import { DigestSettings } from '@/components/settings/DigestSettings';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { ReviewSettings } from '@/components/settings/ReviewSettings';
import { ThemeSettings } from '@/components/settings/ThemeSettings';
import { DataSettings } from '@/components/transfer/DataSettings';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

export default function SettingsRoute() {
  return (
    <Screen>
      <TopBar title="Settings" />
      <ScreenScrollView>
        <PermissionBanner />
        <DigestSettings />
        <ReviewSettings />
        <ReminderSettings />
        <ThemeSettings />
        <DataSettings />
        <AboutSettings />
      </ScreenScrollView>
    </Screen>
  );
}
