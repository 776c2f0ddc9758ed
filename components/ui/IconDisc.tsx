import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/constants/colors';
import { RADII } from '@/constants/spacing';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 34 }: IconDiscProps) {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.47)} color={TONES[tone].icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
