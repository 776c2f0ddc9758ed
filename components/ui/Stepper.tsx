import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** A noun: the buttons read "Decrease hour" and "Increase hour". */
  label: string;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

export function Stepper({ label, valueText, onStep }: StepperProps) {
  const buttonProps = { color: 'primary', background: 'primaryContainer', size: 36 } as const;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        onPress={() => onStep(-1)}
        {...buttonProps}
      />
      <Text
        variant="headline"
        aria-live="polite"
        aria-label={`${label} ${valueText}`}
        style={styles.value}
      >
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        onPress={() => onStep(1)}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { minWidth: 38, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
