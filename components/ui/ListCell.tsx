import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList's cell. Its own throws if a layout event arrives after the row was removed. */
export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => handlerRef.current?.(event)} />;
}
