import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { IconDisc } from '../ui/IconDisc';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';

const DISCLOSURES = [
  {
    icon: 'globe',
    title: 'Requests to the sites you save',
    text: 'For previews and offline text, your phone asks the site for the page and its images, wherever those are hosted, starting when you share the link. They see your IP address. No cookies are sent.',
  },
  {
    icon: 'cloud',
    title: 'Your phone’s own backup',
    text: 'An iPhone includes your library in its iCloud or computer backup. On Android it is left out of cloud backup, though moving to a new phone may copy it.',
  },
  {
    icon: 'headphones',
    title: 'Listening',
    text: 'Articles are read by your phone’s speech service. If it uses an online voice, it sends the text to that voice’s provider.',
  },
  {
    icon: 'share-2',
    title: 'What you send yourself',
    text: 'Links you open or share, and files you export, go to the app you choose.',
  },
] as const;

export function PrivacyNotice() {
  return (
    <>
      <Text variant="lead">
        Morrowmark collects no data. Your links, notes and reminders are stored on this phone, and
        there is no server to send them to.
      </Text>
      <ListGroup label="What leaves your phone">
        {DISCLOSURES.map(({ icon, title, text }) => (
          <View key={title} style={styles.row}>
            <IconDisc icon={icon} />
            <View style={styles.texts}>
              <Text role="heading" variant="label">
                {title}
              </Text>
              <Text variant="bodySmall" color="onSurfaceVariant">
                {text}
              </Text>
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
});
