import { type StyleProp, View, type ViewStyle } from 'react-native';

import { makeStyles } from '@app/theme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** A count over an icon, hidden at 0. The parent control's label must include the count. */
export function CountBadge({ count, style }: CountBadgeProps) {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }

  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="bold"
        tone="onAccent"
        tabular
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
