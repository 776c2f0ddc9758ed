import type { AccessibilityActionEvent } from 'react-native';

/** Offers each of `actions` to screen readers under its key. */
export function getAccessibilityActionProps(actions: Record<string, () => void>) {
  return {
    accessibilityActions: Object.keys(actions).map((name) => ({ name, label: name })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions[nativeEvent.actionName]?.(),
  };
}
