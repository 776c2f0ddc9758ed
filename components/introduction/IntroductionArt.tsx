import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/use-theme';

import { FoldedCorner } from '../items/FoldedCorner';
import { Card, ColorBar } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { PaperArt } from '../ui/PaperArt';
import { Text } from '../ui/Text';

export function ShareArt() {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <CardSketch />
      <View style={styles.centered}>
        <IconDisc icon="share" size={40} />
      </View>
      <Card style={[styles.row, styles.shareTargets]}>
        <IconDisc icon="message-circle" tone="neutral" size={48} />
        <View style={styles.centered}>
          <PaperArt size={56} />
          <Text variant="badge" color="primary">
            Morrowmark
          </Text>
        </View>
        <IconDisc icon="mail" tone="neutral" size={48} />
      </Card>
    </View>
  );
}

export function DigestArt() {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <Card style={styles.row}>
        <IconDisc icon="sunrise" size={44} />
        <View style={styles.lines}>
          <Text variant="cardTitle">2 items to revisit</Text>
          <Text variant="caption" color="onSurfaceVariant">
            Your digest is ready.
          </Text>
        </View>
      </Card>
      <CardSketch isFolded />
      <CardSketch isFolded />
    </View>
  );
}

export function FinishArt() {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <View style={[styles.swipe, styles.complete]}>
        <Icon name="check-circle" size={24} color="onSuccess" />
        <CardSketch />
      </View>
      <View style={[styles.swipe, styles.snooze]}>
        <CardSketch />
        <Icon name="moon" size={24} color="onTertiary" />
      </View>
    </View>
  );
}

function CardSketch({ isFolded }: { isFolded?: boolean }) {
  const styles = useStyles();
  return (
    <Card style={[styles.row, styles.sketch]}>
      <ColorBar />
      <View style={styles.lines}>
        <View style={styles.line} />
        <View style={[styles.line, styles.shortLine]} />
      </View>
      <View style={styles.thumbnail} />
      {isFolded && <FoldedCorner />}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  stack: { gap: SPACING.sm },
  centered: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  shareTargets: { justifyContent: 'space-evenly', borderRadius: RADII.sheet },
  sketch: { flexGrow: 1 },
  lines: { flex: 1, gap: SPACING.xs },
  line: { height: 7, marginVertical: 2, borderRadius: 4, backgroundColor: colors.outlineVariant },
  shortLine: { width: '60%' },
  thumbnail: {
    width: 44,
    height: 44,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.primaryContainer,
  },
  swipe: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    borderRadius: RADII.card + 2,
  },
  complete: { paddingStart: SPACING.xl, backgroundColor: colors.success },
  snooze: { paddingEnd: SPACING.xl, backgroundColor: colors.tertiary },
}));
