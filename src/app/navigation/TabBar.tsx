import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { makeStyles, spacing, useTheme } from '@app/theme';
import { CountBadge, PressableScale, Text } from '@components/ui';

const NEW_LISTING_BUTTON_SIZE = 68;
const ICON_SIZE = 24;

interface TabBarProps extends BottomTabBarProps {
  onNewListingPress: () => void;
}

/** Renders each route's `title`, `tabBarIcon` and numeric `tabBarBadge` around the raised New listing button. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  onNewListingPress,
}: TabBarProps) {
  const { colors, tones } = useTheme();
  const styles = useStyles();

  const tabs = state.routes.map((route, index) => {
    const {
      title = route.name,
      tabBarIcon,
      tabBarBadge,
    } = descriptors[route.key].options;
    const isFocused = index === state.index;
    const color = isFocused ? tones.brand.foreground : colors.textSecondary;
    const badgeCount = Number(tabBarBadge ?? 0);

    function handlePress(): void {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isFocused && !event.defaultPrevented) {
        navigation.navigate(route.name, route.params);
      }
    }

    return (
      <PressableScale
        key={route.key}
        role="tab"
        aria-label={badgeCount > 0 ? `${title}, ${badgeCount} new` : title}
        aria-selected={isFocused}
        onPress={handlePress}
        style={styles.tab}
      >
        <View style={[styles.icon, isFocused && styles.focusedIcon]}>
          {tabBarIcon?.({ focused: isFocused, color, size: ICON_SIZE })}
          <CountBadge count={badgeCount} style={styles.badge} />
        </View>
        <Text
          variant="caption"
          weight={isFocused ? 'bold' : 'semiBold'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
      </PressableScale>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      <View role="tablist" style={styles.tabList}>
        <View style={styles.tabGroup}>{tabs.slice(0, middleIndex)}</View>
        <View style={styles.tabGroup}>{tabs.slice(middleIndex)}</View>
      </View>
      <PressableScale
        aria-label="New listing"
        onPress={() => onNewListingPress()}
        style={styles.newListingButton}
      >
        <Plus size={28} strokeWidth={2.25} color={colors.onAccent} />
      </PressableScale>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, tones }) => ({
  bar: {
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  tabList: { flexDirection: 'row', gap: NEW_LISTING_BUTTON_SIZE + spacing.xs },
  tabGroup: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
  },
  icon: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  focusedIcon: { backgroundColor: tones.brand.background },
  badge: { top: -6, left: 30 },
  newListingButton: {
    position: 'absolute',
    top: -18,
    alignSelf: 'center',
    width: NEW_LISTING_BUTTON_SIZE,
    height: NEW_LISTING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 5,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
