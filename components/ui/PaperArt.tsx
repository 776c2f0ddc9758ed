import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/use-theme';

/** The app's mark: a sheet of paper with a folded corner. */
export function PaperArt({ size = 140 }: { size?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 140 140">
        <Rect
          x={18}
          y={16}
          width={88}
          height={116}
          rx={9}
          fill={colors.surfaceVariant}
          transform="rotate(-8 62 74)"
        />
        <Path
          d="M41 5h57l28 28v87a9 9 0 0 1-9 9H41a9 9 0 0 1-9-9V14a9 9 0 0 1 9-9z"
          fill={colors.surfaceContainerLow}
          stroke={colors.outlineVariant}
          strokeWidth={1.5}
        />
        <Path d="M98 5l28 28h-20a8 8 0 0 1-8-8z" fill={colors.primary} />
        <Path
          d="M48 55h62M48 71h62M48 87h40"
          stroke={colors.outlineVariant}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
