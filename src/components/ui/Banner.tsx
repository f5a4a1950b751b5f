import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type Tone, useTheme } from '@app/theme';

import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Several banners can be fixed above a list at once, and must leave room for it. */
const MAX_BANNER_FONT_SCALE = 1.5;

interface BannerProps {
  /** A bold lead-in on the same line as `message`, such as "Offline." */
  title?: string;
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon: Icon,
  action,
  style,
}: BannerProps) {
  const { foreground, background } = useTheme().tones[tone];
  useAnnouncement(title ? `${title} ${message}` : message);

  return (
    <View style={[styles.banner, { backgroundColor: background }, style]}>
      {Icon && <Icon size={20} color={foreground} />}
      <Text
        role={tone === 'danger' ? 'alert' : 'status'}
        color={foreground}
        maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
        style={styles.message}
      >
        {Boolean(title) && (
          <Text
            weight="bold"
            color={foreground}
            maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
          >{`${title} `}</Text>
        )}
        {message}
      </Text>
      {action && (
        <PressableScale onPress={action.onPress} style={styles.action}>
          <Text
            weight="bold"
            align="right"
            color={foreground}
            maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
          >
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
