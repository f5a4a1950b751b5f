import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone, useTheme } from '@app/theme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
  style,
}: BadgeProps) {
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {Icon && <Icon size={14} color={foreground} />}
      <Text
        variant="caption"
        weight="semiBold"
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
});
