import { LicenceList } from '@/components/settings/LicenceList';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

export default function LicencesRoute() {
  return (
    <Screen>
      <TopBar title="Licences" />
      <LicenceList />
    </Screen>
  );
}
