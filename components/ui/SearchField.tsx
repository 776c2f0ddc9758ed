import { TextInput, View } from 'react-native';

import { MAX_SEARCH_QUERY_LENGTH } from '@/constants/limits';
import { RADII, SPACING } from '@/constants/spacing';
import { FONTS, MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook, useColors } from '@/hooks/use-theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          size={36}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: 14,
    paddingEnd: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceContainerLow,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    fontFamily: FONTS.sans,
    fontSize: 15,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
