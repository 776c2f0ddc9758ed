import { useState } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { useBackHandler } from '@/hooks/use-back-handler';
import { createStylesHook } from '@/hooks/use-theme';

import { Button } from '../ui/Button';
import { BottomBar, Screen, ScreenScrollView } from '../ui/Screen';
import { Text } from '../ui/Text';
import { DigestArt, FinishArt, ShareArt } from './IntroductionArt';

const PANELS = [
  {
    Art: ShareArt,
    title: 'Save from any app',
    text: 'Found something for later? Tap Share, choose Morrowmark, and carry on.',
  },
  {
    Art: DigestArt,
    title: 'One calm digest a day',
    text: 'What you saved comes back each morning in a single notification, a few links at a time.',
  },
  {
    Art: FinishArt,
    title: 'Read, snooze or finish',
    text: 'Swipe right when you’re done, left for later. Everything stays on your phone.',
  },
] as const;

export function Introduction({ onFinish }: { onFinish: () => void }) {
  const styles = useStyles();
  const [panelIndex, setPanelIndex] = useState(0);
  const { Art, title, text } = PANELS[panelIndex] ?? PANELS[0];
  const isLastPanel = panelIndex === PANELS.length - 1;
  useBackHandler(panelIndex > 0, () => setPanelIndex(panelIndex - 1));

  return (
    <Screen>
      <Button label="Skip" variant="text" onPress={onFinish} style={styles.skip} />
      <ScreenScrollView>
        <View style={styles.panel}>
          <View aria-hidden style={styles.art}>
            <Art />
          </View>
          <View aria-live="polite" style={styles.texts}>
            <Text role="heading" variant="headline" style={styles.text}>
              {title}
            </Text>
            <Text color="onSurfaceVariant" style={styles.text}>
              {text}
            </Text>
          </View>
          <View
            accessible
            aria-label={`Step ${panelIndex + 1} of ${PANELS.length}`}
            style={styles.dots}
          >
            {PANELS.map((panel, index) => (
              <View
                key={panel.title}
                style={[styles.dot, index === panelIndex && styles.current]}
              />
            ))}
          </View>
        </View>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={isLastPanel ? 'Get started' : 'Next'}
          onPress={isLastPanel ? onFinish : () => setPanelIndex(panelIndex + 1)}
        />
      </BottomBar>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  skip: { alignSelf: 'flex-end', margin: SPACING.xs },
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  art: { width: '100%', maxWidth: 310, minHeight: 230, justifyContent: 'center' },
  texts: { maxWidth: 310, minHeight: 112, gap: SPACING.sm },
  text: { textAlign: 'center' },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.outlineVariant },
  current: { width: 20, backgroundColor: colors.primary },
}));
