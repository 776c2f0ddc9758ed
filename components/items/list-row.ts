import { replaceEqualDeep } from '@tanstack/react-query';
import { type FunctionComponent, memo } from 'react';

import type { Selectable } from '@/hooks/use-selection';

import { getAccessibilityActionProps } from '../ui/accessibility-actions';
import type { TouchableProps } from '../ui/Touchable';

const LONG_PRESS_MS = 350;

/** Compares props by value, because a reloaded page holds new objects for unchanged items. */
export function memoizeRow<Props extends object>(Row: FunctionComponent<Props>) {
  return memo(Row, (previous, next) => replaceEqualDeep(previous, next) === previous);
}

/** Returns the props of a selectable row. `actions` are screen-reader alternatives to gestures. */
export function getSelectableProps(
  { isSelecting, isSelected, onPress, onSelect }: Selectable,
  actions: Record<string, () => void> = {},
): TouchableProps & { children?: never } {
  return {
    role: isSelecting ? 'checkbox' : 'button',
    'aria-checked': isSelecting ? isSelected : undefined,
    onPress,
    onLongPress: onSelect,
    delayLongPress: LONG_PRESS_MS,
    ...getAccessibilityActionProps(isSelecting ? {} : { ...actions, Select: onSelect }),
  };
}
