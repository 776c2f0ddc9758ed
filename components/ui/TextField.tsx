import { createContext, use, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/spacing';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { createStylesHook, useColors } from '@/hooks/use-theme';
import { formatNumber } from '@/utils/text';

import { Text } from './Text';

const COUNTER_THRESHOLD = 0.8;

/** Lets a scroll container keep the focused field in view. */
export const FieldFocusContext = createContext<((field: View | null) => void) | null>(null);

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Longer text is kept and flagged, where `maxLength` would silently cut a paste. */
  lengthLimit?: number;
  errorMessage?: string | null;
  variant?: TextVariant;
  /** Without a frame, the field reads as the text that it edits. */
  isFrameless?: boolean;
}

export function TextField(props: TextFieldProps) {
  const { label, lengthLimit, errorMessage, variant = 'body', isFrameless, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const fieldRef = useRef<View>(null);
  const notifyFocus = use(FieldFocusContext);
  const [isFocused, setIsFocused] = useState(false);

  const { length } = props.value;
  const isOverLimit = lengthLimit !== undefined && length > lengthLimit;
  const textStyle = [
    TEXT_VARIANTS[variant],
    styles.text,
    !isFrameless && styles.padding,
    props.style,
  ];

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <View
        style={
          !isFrameless && [
            styles.frame,
            isFocused && styles.focused,
            (isOverLimit || Boolean(errorMessage)) && styles.invalid,
          ]
        }
      >
        {props.multiline && (
          // An invisible copy of the text sizes the input, which fills it.
          <Text aria-hidden style={[textStyle, styles.sizer]}>
            {`${props.value || props.placeholder || ''} `}
          </Text>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          scrollEnabled={false}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            notifyFocus?.(fieldRef.current);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            notifyFocus?.(null);
            props.onBlur?.(event);
          }}
          style={[textStyle, props.multiline && styles.multiline]}
        />
      </View>
      {lengthLimit !== undefined && length >= lengthLimit * COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={isOverLimit ? 'error' : 'onSurfaceVariant'}
          style={styles.counter}
        >
          {`${formatNumber(length)} / ${formatNumber(lengthLimit)}`}
        </Text>
      )}
      <FieldError message={errorMessage} />
    </View>
  );
}

export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="labelSmall" color="error">
      {message}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  frame: {
    minHeight: MIN_TOUCH_TARGET,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceContainerLow,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  text: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  padding: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  sizer: { opacity: 0 },
  multiline: { position: 'absolute', inset: 0, overflow: 'hidden', textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end' },
}));
