import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useTheme } from '@app/theme';

export interface IconCircleProps {
  icon: LucideIcon;
  /** `solid` is the brand fill, for a completed step. */
  tone?: Tone | 'solid';
  size?: number;
}

export function IconCircle({
  icon: Icon,
  tone = 'brand',
  size = 36,
}: IconCircleProps) {
  const { colors, tones } = useTheme();
  const { foreground, background } =
    tone === 'solid'
      ? { foreground: colors.onBrand, background: colors.brand }
      : tones[tone];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
