import {
  type DimensionValue,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@app/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A placeholder block. Render it inside a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = height / 2,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        style,
      ]}
    />
  );
}
