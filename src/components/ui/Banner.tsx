import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  radii,
  sizes,
  spacing,
  type Tone,
  useIsCompactLayout,
  useTheme,
} from '@app/theme';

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
  const isStacked = useIsCompactLayout() && action !== undefined;
  useAnnouncement(title ? `${title} ${message}` : message);

  return (
    <View
      style={[
        styles.banner,
        !isStacked && styles.row,
        { backgroundColor: background },
        style,
      ]}
    >
      {Icon && !isStacked && <Icon size={20} color={foreground} />}
      <Text
        role={tone === 'danger' ? 'alert' : 'status'}
        color={foreground}
        maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
        style={isStacked ? styles.stackedMessage : styles.message}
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
        <PressableScale
          onPress={action.onPress}
          style={[
            styles.action,
            isStacked ? styles.stackedAction : styles.rowAction,
          ]}
        >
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
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1, paddingVertical: spacing.md },
  stackedMessage: { paddingTop: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  rowAction: { maxWidth: '40%' },
  stackedAction: { alignSelf: 'flex-end' },
});
