import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';

export default function PrivacyRoute() {
  return (
    <Screen>
      <TopBar title="Privacy" />
      <ScreenScrollView>
        <Text variant="lead">
          Morrowmark collects no data. Your links, notes and reminders are stored on this phone, and
          there is no server to send them to.
        </Text>
        <ListGroup label="What leaves your phone">
          <ListRow
            icon="globe"
            label="Requests to the sites you save"
            description="For previews and offline text, your phone asks the site for the page and its images, wherever those are hosted, starting when you share the link. They see your IP address. No cookies are sent."
          />
          <ListRow
            icon="cloud"
            label="Your phone’s own backup"
            description="An iPhone includes your library in its iCloud or computer backup. On Android it is left out of cloud backup, though moving to a new phone may copy it."
          />
          <ListRow
            icon="headphones"
            label="Listening"
            description="Articles are read by your phone’s speech service. If you have set it to use an online voice, it sends the text to that voice’s provider."
          />
          <ListRow
            icon="share-2"
            label="What you send yourself"
            description="Links you open or share, and files you export, go to the app you choose."
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
