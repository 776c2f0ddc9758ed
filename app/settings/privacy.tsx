import { PrivacyNotice } from '@/components/settings/PrivacyNotice';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

export default function PrivacyRoute() {
  return (
    <Screen>
      <TopBar title="Privacy" />
      <ScreenScrollView>
        <PrivacyNotice />
      </ScreenScrollView>
    </Screen>
  );
}
